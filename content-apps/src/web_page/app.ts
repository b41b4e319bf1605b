import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField } from '../fetched/fields';
import { themeField, wholeNumber } from '../kit/fields';

const schema = z.strictObject({
  url: addressField(
    'Page address',
    'The screen opens it itself, so it can be on your own network.',
  ),
  zoom: wholeNumber('Zoom (%)', 25, 400).default(100),
  reload_min: wholeNumber('Reload every (minutes)', 1, 1440).default(15),
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'web_page',
  name: 'Web page',
  description: 'A website or dashboard, shown while the screen is online.',
  category: 'feeds',
  icon: 'web',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/' },
} satisfies AppDefinition<typeof schema>;
