import { z } from 'zod';
import type { AppDefinition } from '../contract';
import {
  dateField,
  field,
  headingField,
  requiredText,
  themeField,
  timeField,
  timeZoneField,
  wholeNumber,
} from '../kit/fields';

const schema = z.strictObject({
  heading: headingField,
  date: dateField('Date', { description: 'Leave empty to count down every day.' }).optional(),
  time: timeField('Time'),
  time_zone: field(timeZoneField, 'Time zone', {
    input: 'time_zone',
    description: "Leave empty for each screen's own zone.",
  }).optional(),
  message: requiredText('Message at zero', 200),
  message_minutes: wholeNumber('Minutes to show the message', 1, 1380, {
    description: 'A daily countdown then starts again.',
  }).default(60),
  theme: themeField('berry'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'countdown',
  name: 'Countdown',
  description: 'Counts down to a date, or to a time each day, then shows a message.',
  category: 'time',
  icon: 'timer-sand',
  needs_address: false,
  schema,
  sample_config: { heading: 'Happy hour starts in', time: '17:00', message: 'Happy hour is on' },
} satisfies AppDefinition<typeof schema>;
