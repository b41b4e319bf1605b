import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { hourFormatField, list, requiredText, themeField, timeZoneField } from '../kit/fields';

const place = z.strictObject({ label: requiredText('Name', 40), time_zone: timeZoneField });

const schema = z.strictObject({
  places: list('Places', place, 1, 24, { add: 'Add a place' }),
  hour_format: hourFormatField,
  theme: themeField('ocean'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'world_clocks',
  name: 'World clocks',
  description: 'The time in several places, and how far ahead or behind each is.',
  category: 'time',
  icon: 'earth',
  needs_address: false,
  schema,
  sample_config: {
    places: [
      { label: 'New York', time_zone: 'America/New_York' },
      { label: 'London', time_zone: 'Europe/London' },
      { label: 'Mumbai', time_zone: 'Asia/Kolkata' },
      { label: 'Sydney', time_zone: 'Australia/Sydney' },
    ],
  },
} satisfies AppDefinition<typeof schema>;
