import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField } from '../fetched/fields';
import { field, headingField, list, themeField } from '../kit/fields';

const CODE = 'Use a three-letter code such as USD';
const code = z
  .string(CODE)
  .trim()
  .toUpperCase()
  .max(3, CODE)
  .regex(/^[A-Z]{3}$/, CODE);

const schema = z.strictObject({
  url: addressField('JSON address', 'It must give a base, a date and rates by currency code.'),
  currencies: list('Currencies', field(code, 'Currency'), 1, 30, {
    description: 'Codes such as USD.',
    add: 'Add a currency',
  }),
  base: field(code.optional(), 'Base currency', {
    description: 'Leave it empty to use the address’s own.',
  }),
  heading: headingField,
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'exchange_rates',
  name: 'Exchange rates',
  description: 'What one currency buys in others, with the date of the rates.',
  category: 'data',
  icon: 'currency-eur',
  needs_address: true,
  schema,
  sample_config: {
    url: 'https://example.com/rates.json',
    currencies: ['USD', 'GBP', 'JPY'],
    heading: 'Exchange rates',
  },
} satisfies AppDefinition<typeof schema>;
