import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { headingField, list, optionalText, requiredText, themeField, toggle } from '../kit/fields';

const item = z.strictObject({
  name: requiredText('Name', 60),
  price: optionalText('Price', 20, { description: 'Shown as typed, such as 4.50 or €3 / €4.' }),
  description: optionalText('Description', 100),
  sold_out: toggle('Sold out', false),
});

const section = z.strictObject({
  name: requiredText('Section', 40),
  items: list('Items', item, 1, 40, { add: 'Add an item' }),
});

const schema = z.strictObject({
  heading: headingField,
  sections: list('Sections', section, 1, 12, { add: 'Add a section' }),
  footnote: optionalText('Footnote', 140),
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'menu_board',
  name: 'Menu board',
  description: 'Sections, dishes and prices, with a switch for what has sold out.',
  category: 'food_retail',
  icon: 'silverware-fork-knife',
  needs_address: false,
  schema,
  sample_config: {
    heading: 'Menu',
    sections: [
      {
        name: 'Coffee',
        items: [
          { name: 'Espresso', price: '2.60' },
          { name: 'Flat white', price: '3.50' },
          { name: 'Filter', price: '3.20', description: 'Brewed fresh every hour' },
          { name: 'Iced latte', price: '3.90' },
        ],
      },
      {
        name: 'Kitchen',
        items: [
          { name: 'Soup of the day', price: '6.50', description: 'With sourdough and butter' },
          { name: 'Cheese toastie', price: '7.00' },
          { name: 'Cinnamon bun', price: '3.40', sold_out: true },
          { name: 'Lemon cake', price: '3.80' },
        ],
      },
    ],
  },
} satisfies AppDefinition<typeof schema>;
