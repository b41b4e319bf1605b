import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField } from '../fetched/fields';
import { choice, hourFormatField, optionalText, requiredText, themeField } from '../kit/fields';

const schema = z.strictObject({
  url: addressField('CAP address', 'A Common Alerting Protocol message, or a feed of them.'),
  area: optionalText('Area', 80, {
    description: 'Part of an area’s name, or its code. Leave it empty for all.',
  }),
  least: choice('Show from', {
    Minor: 'Minor',
    Moderate: 'Moderate',
    Severe: 'Severe',
    Extreme: 'Extreme',
  }).default('Minor'),
  language: requiredText('Language', 12, {
    description: 'A code such as en or fr, used where a warning comes in several.',
  }).default('en'),
  hour_format: hourFormatField,
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'public_warnings',
  name: 'Public warnings',
  description: 'Official weather and emergency warnings that are in force, from a CAP feed.',
  category: 'feeds',
  icon: 'alert-outline',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/warnings.xml' },
} satisfies AppDefinition<typeof schema>;
