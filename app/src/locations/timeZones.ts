// Time zones by city, country or name. Hermes cannot list them, so the list is a library's.
import { fold } from '@signage/core/api/search';
import { DAY_MINUTES } from '@signage/core/schedules/calendar';
import { rawTimeZones } from '@vvo/tzdb';
import { DateTime } from 'luxon';
import { formatTime } from '../services/format';

export type ZoneChoice = { id: string; places: string; words: string; offset: number };

const ZONES: ZoneChoice[] = [
  ...rawTimeZones.map(
    ({
      name,
      countryName,
      mainCities,
      alternativeName,
      abbreviation,
      group,
      rawOffsetInMinutes,
    }) => ({
      id: name,
      offset: rawOffsetInMinutes,
      places: `${countryName}: ${mainCities.join(', ')}`,
      words: fold(
        [name, countryName, alternativeName, abbreviation, ...mainCities, ...group].join(' '),
      ).replaceAll('_', ' '),
    }),
  ),
  { id: 'UTC', offset: 0, places: '', words: 'utc gmt universal' },
].sort((a, b) => (a.id < b.id ? -1 : 1));

const regionOf = (zone: ZoneChoice): string | undefined => zone.id.split('/')[0];

/**
 * The zones that match every word. `first` leads, even if the list knows it by another name, and
 * its neighbours follow.
 */
export function findZones(search: string, first: string): ZoneChoice[] {
  const lead = ZONES.find(({ id }) => id === first) ?? {
    id: first,
    offset: DateTime.now().setZone(first).offset,
    places: '',
    words: fold(first),
  };
  const words = fold(search).split(/[\s_,]+/);
  const distance = (zone: ZoneChoice): number =>
    (regionOf(zone) === regionOf(lead) ? 0 : DAY_MINUTES) + Math.abs(zone.offset - lead.offset);
  const others = ZONES.filter((zone) => zone !== lead).sort((a, b) => distance(a) - distance(b));
  return [lead, ...others].filter((zone) => words.every((word) => zone.words.includes(word)));
}

export function zoneLabel(zone: string): string {
  return zone.replaceAll('_', ' ');
}

/** Empty for a zone too new for this phone. */
export function timeIn(zone: string): string {
  const now = DateTime.now().setZone(zone);
  return now.isValid ? formatTime(now.toFormat('HH:mm', { numberingSystem: 'latn' })) : '';
}
