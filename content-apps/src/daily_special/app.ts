import { z } from 'zod';
import type { AppDefinition } from '../contract';
import {
  dateField,
  list,
  optionalText,
  requiredText,
  themeField,
  weekdaysField,
} from '../kit/fields';

const dish = z.strictObject({
  name: requiredText('Dish', 80),
  description: optionalText('Description', 160),
  price: optionalText('Price', 20),
});

const schema = z.strictObject({
  dishes: list('Dishes', dish, 1, 62, {
    add: 'Add a dish',
    description: 'One for each serving day, in order.',
  }),
  days: weekdaysField,
  starts_on: dateField('Day of the first dish'),
  theme: themeField('paper'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'daily_special',
  name: 'Daily special',
  description: "Today's dish, from a cycle that repeats by itself.",
  category: 'food_retail',
  icon: 'pot-steam-outline',
  needs_address: false,
  schema,
  sample_config: {
    dishes: [
      { name: 'Mushroom risotto', description: 'With thyme and aged parmesan', price: '11.50' },
      { name: 'Fish pie', description: 'With buttered greens', price: '13.00' },
      {
        name: 'Roast squash curry',
        description: 'With coconut, lime and jasmine rice',
        price: '10.50',
      },
    ],
    days: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
    starts_on: '2027-01-04',
  },
} satisfies AppDefinition<typeof schema>;
