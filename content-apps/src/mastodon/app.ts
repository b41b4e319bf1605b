import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField, secondsEachField } from '../fetched/fields';
import { headingField, themeField } from '../kit/fields';

const schema = z.strictObject({
  url: addressField(
    'Account or hashtag address',
    'As your browser shows it, ending in /@name or /tags/name.',
  ),
  heading: headingField,
  seconds: secondsEachField,
  theme: themeField('berry'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'mastodon',
  name: 'Mastodon',
  description: 'Social posts from a public account or hashtag, without content warnings.',
  category: 'feeds',
  icon: 'mastodon',
  needs_address: true,
  schema,
  sample_config: { url: 'https://social.example/@library' },
} satisfies AppDefinition<typeof schema>;
