import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField } from '../fetched/fields';
import { choice, field, optionalText, requiredText, themeField, wholeNumber } from '../kit/fields';

const schema = z.strictObject({
  url: addressField('JSON address'),
  path: optionalText('JSON path', 200, {
    description: 'Where the number is, such as sites[0].free.',
  }),
  label: requiredText('Label', 80),
  unit: optionalText('Unit', 16),
  decimals: wholeNumber('Decimal places', 0, 4).default(0),
  worse: choice('It is worse when', { higher: 'Higher', lower: 'Lower' }).default('higher'),
  warn_at: field(z.number('Enter a number').optional(), 'Amber from'),
  alert_at: field(z.number('Enter a number').optional(), 'Red from'),
  hide_after_min: wholeNumber('Hide when older than (minutes)', 2, 10_080).default(15),
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'live_number',
  name: 'Live number',
  description: 'One figure from a JSON address, which changes colour past your limits.',
  category: 'data',
  icon: 'counter',
  needs_address: true,
  schema,
  sample_config: {
    url: 'https://example.com/status.json',
    path: 'car_park.free',
    label: 'Free parking spaces',
  },
} satisfies AppDefinition<typeof schema>;
