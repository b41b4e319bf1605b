import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { choice, cityField, hourFormatField, themeField } from '../kit/fields';

const schema = z.strictObject({
  city: cityField,
  method: choice('Method', {
    MuslimWorldLeague: 'Muslim World League',
    NorthAmerica: 'Islamic Society of North America',
    MoonsightingCommittee: 'Moonsighting Committee',
    Egyptian: 'Egyptian General Authority of Survey',
    UmmAlQura: 'Umm al-Qura, Makkah',
    Karachi: 'University of Islamic Sciences, Karachi',
    Turkey: 'Diyanet, Türkiye',
    Tehran: 'University of Tehran',
    Dubai: 'Dubai',
    Kuwait: 'Kuwait',
    Qatar: 'Qatar',
    Singapore: 'Singapore, Malaysia and Indonesia',
  }),
  madhab: choice('Asr', {
    shafi: 'Earlier (Shafi, Maliki, Hanbali)',
    hanafi: 'Later (Hanafi)',
  }).default('shafi'),
  hour_format: hourFormatField,
  theme: themeField('forest'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'prayer_times',
  name: 'Prayer times',
  description: "The day's five prayers for a city and a method. Works offline.",
  category: 'time',
  icon: 'mosque',
  needs_address: false,
  schema,
  sample_config: {
    city: {
      name: 'Istanbul',
      country: 'Türkiye',
      latitude: 41.0138,
      longitude: 28.9497,
      time_zone: 'Europe/Istanbul',
    },
    method: 'Turkey',
  },
} satisfies AppDefinition<typeof schema>;
