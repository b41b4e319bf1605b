// Settings that the apps with an address share.
import { text } from '@signage/core/api/fields';
import type { z } from 'zod';
import { choice, field, list, requiredText, wholeNumber } from '../kit/fields';

const WEB_ADDRESS = /^https?:\/\/[^\s/?#]+\S*$/i;
const MESSAGE = 'Enter an address such as https://example.com/…';

/** Addresses are pasted as calendars offer them (`webcal://`), or typed with no scheme. */
function tidy(address: string): string {
  const web = address.replace(/^(webcals?|feed):\/\//i, 'https://').replace(/ /g, '%20');
  return /^[\w.-]+\.[a-z]{2,}(:\d+)?([/?]|$)/i.test(web) ? `https://${web}` : web;
}

export function addressField(title: string, description?: string): z.ZodString {
  const address = text(2000).overwrite(tidy).regex(WEB_ADDRESS, MESSAGE);
  return field(address, title, { input: 'address', description });
}

export function optionalAddress(title: string, description: string): z.ZodDefault<z.ZodString> {
  const address = text(2000)
    .overwrite(tidy)
    .refine((value) => !value || WEB_ADDRESS.test(value), MESSAGE);
  return field(address.default(''), title, { input: 'address', description });
}

export const csvAddressField = addressField(
  'CSV address',
  'In a spreadsheet, choose Publish to the web, as CSV.',
);

export const calendarAddressField = addressField(
  'Calendar address',
  'The calendar’s iCalendar (.ics) link.',
);

export const decimalMarkField = choice('Decimal mark', {
  auto: 'As the file shows',
  point: 'Point (1,234.5)',
  comma: 'Comma (1.234,5)',
}).default('auto');

export const secondsEachField = wholeNumber('Seconds for each', 3, 120).default(10);

export const columnsField = (
  description: string,
  max: number,
): z.ZodDefault<z.ZodArray<z.ZodString>> =>
  list('Columns', requiredText('Column name', 80), 0, max, {
    add: 'Add a column',
    description,
  }).default([]);
