import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField, secondsEachField } from '../fetched/fields';
import { headingField, list, requiredText, themeField } from '../kit/fields';

const schema = z.strictObject({
  urls: list('Feeds', addressField('Feed address'), 1, 8, { add: 'Add a feed' }),
  blocked_words: list('Blocked words', requiredText('Word or phrase', 60), 0, 100, {
    add: 'Add a word',
    description: 'A story with one of these is left out. “crash*” also blocks “crashes”.',
  }).default([]),
  heading: headingField,
  seconds: secondsEachField,
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'news',
  name: 'News',
  description: 'Stories from several feeds as picture cards, without the words you block.',
  category: 'feeds',
  icon: 'newspaper-variant-outline',
  needs_address: true,
  schema,
  sample_config: { urls: ['https://example.com/news.xml'] },
} satisfies AppDefinition<typeof schema>;
