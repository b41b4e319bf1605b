import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField } from '../fetched/fields';
import { optionalText, themeField, toggle } from '../kit/fields';

const schema = z.strictObject({
  url: addressField('Picture address', 'The camera’s JPEG snapshot, not its video stream.'),
  caption: optionalText('Caption', 80),
  fill: toggle('Crop to fill the screen', false),
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'camera',
  name: 'Camera',
  description: 'A still picture from a camera, refreshed every 15 seconds.',
  category: 'feeds',
  icon: 'cctv',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/snapshot.jpg' },
} satisfies AppDefinition<typeof schema>;
