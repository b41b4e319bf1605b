// Time zones by city, country or name. Hermes cannot list them, so the list is a library's.
import { fold } from '@signage/core/api/search';
import { rawTimeZones } from '@vvo/tzdb';
import { DateTime } from 'luxon';

export type ZoneChoice = { id: string; places: string; words: string };

const ZONES: ZoneChoice[] = [
  ...rawTimeZones.map(
    ({ name, countryName, mainCities, alternativeName, abbreviation, group }) => ({
      id: name,
      places: `${countryName}: ${mainCities.join(', ')}`,
      words: fold(
        [name, countryName, alternativeName, abbreviation, ...mainCities, ...group].join(' '),
      ).replaceAll('_', ' '),
    }),
  ),
  { id: 'UTC', places: '', words: 'utc gmt universal' },
].sort((a, b) => (a.id < b.id ? -1 : 1));

/** The zones that match every word. `first` leads, even if the list knows it by another name. */
export function findZones(search: string, first: string): ZoneChoice[] {
  const lead = ZONES.find(({ id }) => id === first) ?? {
    id: first,
    places: '',
    words: fold(first),
  };
  const words = fold(search).split(/[\s_,]+/);
  return [lead, ...ZONES.filter((zone) => zone !== lead)].filter((zone) =>
    words.every((word) => zone.words.includes(word)),
  );
}

export function zoneLabel(zone: string): string {
  return zone.replaceAll('_', ' ');
}

/** Empty for a zone too new for this phone. */
export function timeIn(zone: string): string {
  const now = DateTime.now().setZone(zone);
  return now.isValid ? now.toLocaleString(DateTime.TIME_SIMPLE) : '';
}
