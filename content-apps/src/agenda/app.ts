import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { calendarAddressField } from '../fetched/fields';
import { headingField, hourFormatField, themeField, wholeNumber } from '../kit/fields';

const schema = z.strictObject({
  url: calendarAddressField,
  heading: headingField,
  days: wholeNumber('Days to show', 1, 60).default(7),
  hour_format: hourFormatField,
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'agenda',
  name: 'Agenda',
  description: 'What is coming up, from a shared calendar.',
  category: 'workplace',
  icon: 'calendar-text-outline',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/events.ics', heading: 'What’s on' },
} satisfies AppDefinition<typeof schema>;
