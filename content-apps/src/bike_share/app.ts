import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField } from '../fetched/fields';
import { headingField, list, requiredText, themeField } from '../kit/fields';

const schema = z.strictObject({
  url: addressField('GBFS address', 'The operator’s gbfs.json.'),
  stations: list('Stations', requiredText('Station', 80), 1, 12, {
    description: 'Part of a name is enough.',
    add: 'Add a station',
  }),
  heading: headingField,
  theme: themeField('forest'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'bike_share',
  name: 'Bike share',
  description: 'Bikes and free docks at the stations near you.',
  category: 'feeds',
  icon: 'bicycle',
  needs_address: true,
  schema,
  sample_config: {
    url: 'https://example.com/gbfs.json',
    stations: ['Central Station'],
    heading: 'Bikes nearby',
  },
} satisfies AppDefinition<typeof schema>;
