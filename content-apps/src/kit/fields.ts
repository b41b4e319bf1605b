// Settings that many apps share, each with its limits, its messages and its place in the form.
import { date, text } from '@signage/core/api/fields';
import { isTimeZone } from '@signage/core/locations/timeZone';
import { z } from 'zod';
import type { FieldMeta } from '../contract';
import type { ThemeName } from './themes';
import type { Weekday } from './time';

type More = Omit<FieldMeta, 'title'>;

export function field<Schema extends z.ZodType>(
  schema: Schema,
  title: string,
  more?: More,
): Schema {
  return schema.meta({ title, ...more });
}

export function requiredText(title: string, max: number, more?: More): z.ZodString {
  return field(text(max).min(1, 'Fill this in'), title, more);
}

/** Text that may be left empty. */
export function optionalText(title: string, max: number, more?: More): z.ZodDefault<z.ZodString> {
  return field(text(max).default(''), title, more);
}

export function wholeNumber(title: string, min: number, max: number, more?: More): z.ZodNumber {
  const range = `Use a whole number from ${min} to ${max}`;
  return field(z.number(range).int(range).min(min, range).max(max, range), title, more);
}

/** A sum or a price. */
export function amount(title: string, more?: More): z.ZodNumber {
  const range = 'Use a number from 0 to 1,000,000,000,000';
  return field(z.number(range).min(0, range).max(1e12, range), title, more);
}

export function toggle(title: string, initial: boolean, more?: More): z.ZodDefault<z.ZodBoolean> {
  return field(z.boolean().default(initial), title, more);
}

/** One of the keys of `labels`. */
export function choice<Value extends string>(
  title: string,
  labels: Record<Value, string>,
  more?: More,
): z.ZodEnum<{ [Key in Value]: Key }> {
  return field(z.enum(Object.keys(labels) as Value[], 'Choose one'), title, { ...more, labels });
}

export function list<Item extends z.ZodType>(
  title: string,
  item: Item,
  min: number,
  max: number,
  more?: More,
): z.ZodArray<Item> {
  const items = z.array(item).min(min, `Add at least ${min}`).max(max, `Use at most ${max}`);
  return field(items, title, more);
}

export function dateField(title: string, more?: More): typeof date {
  return field(date, title, { ...more, input: 'date' });
}

export function timeField(title: string, more?: More): z.ZodString {
  const message = 'Use a time such as 09:30';
  const time = z
    .string(message)
    .max(5, message)
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, message);
  return field(time, title, { ...more, input: 'time' });
}

export const timeZoneField = field(text(64).refine(isTimeZone, 'Choose a time zone'), 'Time zone', {
  input: 'time_zone',
});

export const cityField = field(
  z.strictObject(
    {
      name: requiredText('Name', 200),
      country: requiredText('Country', 80),
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
      time_zone: timeZoneField,
    },
    'Choose a city',
  ),
  'City',
  { input: 'city' },
);
export type City = z.output<typeof cityField>;

const THEME_LABELS: Record<ThemeName, string> = {
  midnight: 'Midnight',
  charcoal: 'Charcoal',
  ocean: 'Ocean',
  forest: 'Forest',
  berry: 'Berry',
  daylight: 'Daylight',
  paper: 'Paper',
  sunshine: 'Sunshine',
};

const theme = choice('Colours', THEME_LABELS);

export const themeField = (initial: ThemeName): z.ZodDefault<typeof theme> =>
  theme.default(initial);

export const hourFormatField = choice('Time format', {
  '24': '24-hour (17:30)',
  '12': '12-hour (5:30 pm)',
}).default('24');

export const tickerSpeedField = choice('Speed', {
  slow: 'Slow',
  normal: 'Normal',
  fast: 'Fast',
}).default('normal');

export const headingField = optionalText('Heading', 60);

const WEEKDAY_LABELS: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export const weekdaysField = list('Days', choice('Day', WEEKDAY_LABELS), 1, 7, {
  input: 'weekdays',
});
