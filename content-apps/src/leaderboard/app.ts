import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { csvAddressField, decimalMarkField } from '../fetched/fields';
import { choice, headingField, optionalText, themeField, wholeNumber } from '../kit/fields';

const schema = z.strictObject({
  url: csvAddressField,
  heading: headingField,
  name_column: optionalText('Name column', 80, {
    description: 'Leave it empty to use the first column of words.',
  }),
  score_column: optionalText('Score column', 80, {
    description: 'Leave it empty to use the last column of numbers.',
  }),
  best: choice('Best score', { highest: 'Highest', lowest: 'Lowest' }).default('highest'),
  places: wholeNumber('Places to show', 1, 100).default(10),
  decimal_mark: decimalMarkField,
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'leaderboard',
  name: 'Leaderboard',
  description: 'Names from a spreadsheet, ranked by score. Ties share a place.',
  category: 'data',
  icon: 'trophy-outline',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/scores.csv', heading: 'Leaderboard' },
} satisfies AppDefinition<typeof schema>;
