import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { dateField, requiredText, themeField, wholeNumber } from '../kit/fields';

const schema = z.strictObject({
  event: requiredText('Days since…', 100, { description: 'For example "our last accident".' }),
  date: dateField('When it last happened'),
  record: wholeNumber('Record so far, in days', 0, 100_000).default(0),
  theme: themeField('forest'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'days_since',
  name: 'Days since',
  description: 'The days since something last happened, and the record to beat.',
  category: 'workplace',
  icon: 'calendar-check-outline',
  needs_address: false,
  schema,
  sample_config: { event: 'our last lost-time accident', date: '2026-09-01', record: 214 },
} satisfies AppDefinition<typeof schema>;
