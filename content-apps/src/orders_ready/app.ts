import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { list, requiredText, themeField, toggle } from '../kit/fields';

const order = z.strictObject({
  label: requiredText('Number or name', 20),
  ready: toggle('Ready', false),
});

const schema = z.strictObject({
  orders: list('Orders', order, 0, 100, { add: 'Add an order' }),
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'orders_ready',
  name: 'Orders ready',
  description: 'Which orders are being prepared and which can be collected.',
  category: 'food_retail',
  icon: 'bell-ring-outline',
  needs_address: false,
  schema,
  sample_config: {
    orders: [
      { label: '41', ready: true },
      { label: '42', ready: true },
      { label: '43' },
      { label: '44', ready: true },
      { label: '45' },
      { label: '46' },
      { label: '47' },
    ],
  },
} satisfies AppDefinition<typeof schema>;
