import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { amount, choice, dateField, optionalText, requiredText, themeField } from '../kit/fields';

const schema = z
  .strictObject({
    product: requiredText('Product', 80),
    price: amount('Price now'),
    was: amount('Price before').optional(),
    currency: optionalText('Currency sign', 4),
    price_format: choice('Price format', { point: '$1,234.50', comma: '1.234,50 €' }).default(
      'point',
    ),
    ends_on: dateField('Last day').optional(),
    ended_message: requiredText('Message once it has ended', 120).default(
      'Ask us about our latest offers',
    ),
    theme: themeField('sunshine'),
  })
  .refine(({ price, was }) => was === undefined || was > price, {
    path: ['was'],
    message: 'The price before must be higher than the price now',
  });
export type Config = z.output<typeof schema>;

export default {
  key: 'price_offer',
  name: 'Price offer',
  description: 'A price cut with its saving, which takes itself down when it ends.',
  category: 'food_retail',
  icon: 'sale-outline',
  needs_address: false,
  schema,
  sample_config: { product: 'House blend coffee beans, 1 kg', price: 17.5, was: 25, currency: '$' },
} satisfies AppDefinition<typeof schema>;
