import { z } from 'zod';
import type { AppDefinition } from '../contract';
import {
  dateField,
  hourFormatField,
  list,
  optionalText,
  themeField,
  timeField,
  weekdaysField,
} from '../kit/fields';

const hours = z.strictObject({
  days: weekdaysField,
  from: timeField('Opens'),
  until: timeField('Closes', { description: 'May be after midnight.' }),
});

const exception = z
  .strictObject({
    date: dateField('Date'),
    note: optionalText('Note', 40),
    from: timeField('Opens', { description: 'Leave both times empty if closed.' }).optional(),
    until: timeField('Closes').optional(),
  })
  .refine(({ from, until }) => !from === !until, {
    path: ['until'],
    message: 'Give both times, or neither if closed',
  });

const schema = z.strictObject({
  hours: list('Usual hours', hours, 1, 28, { add: 'Add hours' }),
  exceptions: list('Exceptions', exception, 0, 100, { add: 'Add an exception' }).default([]),
  hour_format: hourFormatField,
  theme: themeField('forest'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'opening_hours',
  name: 'Opening hours',
  description: 'Whether you are open and until when, with the week ahead.',
  category: 'food_retail',
  icon: 'store-clock-outline',
  needs_address: false,
  schema,
  sample_config: {
    hours: [
      { days: ['mon', 'tue', 'wed', 'thu', 'fri'], from: '08:00', until: '18:00' },
      { days: ['sat'], from: '09:00', until: '16:00' },
    ],
  },
} satisfies AppDefinition<typeof schema>;
