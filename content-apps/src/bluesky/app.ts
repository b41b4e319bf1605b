import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField, secondsEachField } from '../fetched/fields';
import { headingField, requiredText, themeField } from '../kit/fields';

const schema = z.strictObject({
  handle: requiredText('Handle', 300, {
    description: 'Such as library.example, or the profile’s link.',
  }),
  url: addressField(
    'API server',
    'The public API (AppView) of Bluesky or another AT Protocol service.',
  ),
  heading: headingField,
  seconds: secondsEachField,
  theme: themeField('ocean'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'bluesky',
  name: 'Bluesky',
  description: 'Social posts from a public account, without those that carry a label.',
  category: 'feeds',
  icon: 'butterfly-outline',
  needs_address: true,
  schema,
  sample_config: { url: 'https://appview.example', handle: 'library.example' },
} satisfies AppDefinition<typeof schema>;
