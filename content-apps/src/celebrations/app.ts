import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { choice, headingField, list, requiredText, themeField, wholeNumber } from '../kit/fields';

const LONGEST_MONTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const celebration = z
  .strictObject({
    name: requiredText('Name', 60),
    occasion: choice('Occasion', { birthday: 'Birthday', anniversary: 'Anniversary' }).default(
      'birthday',
    ),
    day: wholeNumber('Day', 1, 31),
    month: wholeNumber('Month', 1, 12),
    year: wholeNumber('First year', 1800, 2199, {
      description: 'Counts the years of an anniversary. Ages are never shown.',
    }).optional(),
  })
  .refine(({ day, month }) => day <= (LONGEST_MONTHS[month - 1] ?? 31), {
    path: ['day'],
    message: 'That month has no such day',
  });

const schema = z.strictObject({
  heading: headingField,
  celebrations: list('Celebrations', celebration, 1, 500, { add: 'Add a celebration' }),
  theme: themeField('berry'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'celebrations',
  name: 'Celebrations',
  description: "This week's birthdays and anniversaries.",
  category: 'workplace',
  icon: 'party-popper',
  needs_address: false,
  schema,
  sample_config: {
    heading: 'Celebrating this week',
    celebrations: [
      { name: 'Our head chef', day: 6, month: 1 },
      { name: 'The front desk team', occasion: 'anniversary', day: 8, month: 1, year: 2017 },
      { name: 'The harbour shop', occasion: 'anniversary', day: 9, month: 1, year: 2024 },
    ],
  },
} satisfies AppDefinition<typeof schema>;
