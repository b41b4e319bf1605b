import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { optionalAddress } from '../fetched/fields';
import { choice, cityField, themeField } from '../kit/fields';

const schema = z.strictObject({
  city: cityField,
  units: choice('Units', { celsius: 'Celsius', fahrenheit: 'Fahrenheit' }).default('celsius'),
  url: optionalAddress(
    'Forecast server',
    'In Open-Meteo’s or MET Norway’s format. Leave it empty to use the one your server is set to.',
  ),
  theme: themeField('ocean'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'weather',
  name: 'Weather',
  description: 'Now and the days ahead, for any city.',
  category: 'feeds',
  icon: 'weather-partly-cloudy',
  needs_address: true,
  schema,
  sample_config: {
    city: {
      name: 'Oslo',
      country: 'Norway',
      latitude: 59.9127,
      longitude: 10.7461,
      time_zone: 'Europe/Oslo',
    },
  },
} satisfies AppDefinition<typeof schema>;
