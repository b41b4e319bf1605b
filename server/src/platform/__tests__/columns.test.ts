import { pgTable } from 'drizzle-orm/pg-core';
import { expect, it } from 'vitest';
import { instant } from '../database/columns';

const { at } = pgTable('example', { at: instant() });

it.each([
  ['2027-01-06 10:00:25+00', '2027-01-06T10:00:25.000Z'],
  ['2027-01-06 10:00:25.5+00', '2027-01-06T10:00:25.500Z'],
  ['2027-01-06 10:00:25.007+00', '2027-01-06T10:00:25.007Z'],
  ['2027-01-06 10:00:25.123456+00', '2027-01-06T10:00:25.123Z'],
  ['2027-01-06 00:10:25.12+05:30', '2027-01-05T18:40:25.120Z'],
  ['2027-01-06 20:00:25-08', '2027-01-07T04:00:25.000Z'],
])('reads the instant %s', (text, iso) => {
  expect(at.mapFromDriverValue(text)).toBe(iso);
});
