import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField, secondsEachField } from '../fetched/fields';
import { themeField, toggle } from '../kit/fields';

const schema = z.strictObject({
  url: addressField('Feed address', 'A feed with Media RSS pictures or enclosures.'),
  seconds: secondsEachField,
  captions: toggle('Show captions', true),
  fill: toggle('Crop to fill the screen', true),
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'photo_feed',
  name: 'Photo feed',
  description: 'The latest pictures from a feed, full screen.',
  category: 'feeds',
  icon: 'image-multiple-outline',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/photos.xml' },
} satisfies AppDefinition<typeof schema>;
