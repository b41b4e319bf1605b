import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { choice, headingField, optionalText, themeField, wholeNumber } from '../kit/fields';
import { COUNTRIES } from './countries';

const schema = z.strictObject({
  heading: headingField,
  country: choice('Country', COUNTRIES),
  region: optionalText('State or region', 60, { description: 'Such as Scotland or California.' }),
  count: wholeNumber('Holidays to show', 1, 12).default(4),
  theme: themeField('paper'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'public_holidays',
  name: 'Public holidays',
  description: 'The next public holidays for a country or one of its regions.',
  category: 'time',
  icon: 'calendar-star',
  needs_address: false,
  schema,
  sample_config: { heading: 'Public holidays', country: 'IE' },
} satisfies AppDefinition<typeof schema>;
