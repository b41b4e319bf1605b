import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField } from '../fetched/fields';
import { choice, optionalText, themeField, wholeNumber } from '../kit/fields';

const schema = z.strictObject({
  url: addressField('Feed address', 'An RSS or Atom feed.'),
  heading: optionalText('Heading', 60, { description: 'Leave it empty to use the feed’s name.' }),
  style: choice('Style', { list: 'List', ticker: 'Ticker' }).default('list'),
  count: wholeNumber('Headlines', 1, 50).default(10),
  theme: themeField('daylight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'rss',
  name: 'RSS',
  description: 'Headlines from one RSS or Atom feed, as a list or a ticker.',
  category: 'feeds',
  icon: 'rss',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/feed.xml' },
} satisfies AppDefinition<typeof schema>;
