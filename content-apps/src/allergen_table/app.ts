import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { choice, list, requiredText, themeField } from '../kit/fields';
import { ALLERGENS } from './allergens';

const allergen = choice('Allergen', ALLERGENS);

const dish = z.strictObject({
  name: requiredText('Dish', 60),
  contains: list('Contains', allergen, 0, 14).default([]),
  may_contain: list('May contain', allergen, 0, 14).default([]),
});

const schema = z.strictObject({
  dishes: list('Dishes', dish, 1, 200, { add: 'Add a dish' }),
  theme: themeField('daylight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'allergen_table',
  name: 'Allergen table',
  description: 'Which dishes contain, or may contain, each of 14 allergens.',
  category: 'food_retail',
  icon: 'peanut-outline',
  needs_address: false,
  schema,
  sample_config: {
    dishes: [
      { name: 'Fish pie', contains: ['fish', 'milk', 'gluten'], may_contain: ['crustaceans'] },
      { name: 'Pad thai', contains: ['peanuts', 'eggs', 'soya', 'fish'] },
      { name: 'Falafel wrap', contains: ['gluten', 'sesame'], may_contain: ['mustard'] },
      {
        name: 'Brownie',
        contains: ['eggs', 'milk', 'gluten'],
        may_contain: ['tree_nuts', 'peanuts'],
      },
      { name: 'Soup of the day' },
    ],
  },
} satisfies AppDefinition<typeof schema>;
