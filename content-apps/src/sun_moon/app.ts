import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { cityField, hourFormatField, themeField } from '../kit/fields';

const schema = z.strictObject({
  city: cityField,
  hour_format: hourFormatField,
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'sun_moon',
  name: 'Sun and moon',
  description: "Sunrise, sunset and the moon's phase for a city. Works offline.",
  category: 'time',
  icon: 'weather-sunset',
  needs_address: false,
  schema,
  sample_config: {
    city: {
      name: 'Lisbon',
      country: 'Portugal',
      latitude: 38.7251,
      longitude: -9.1498,
      time_zone: 'Europe/Lisbon',
    },
  },
} satisfies AppDefinition<typeof schema>;
