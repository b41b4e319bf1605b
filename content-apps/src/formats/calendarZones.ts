// Calendars name zones the IANA way or Outlook's way, and often do not define them.
import ICAL from 'ical.js';
import { IANAZone } from 'luxon';
import { findIana } from 'windows-iana';
import { SourceError } from '../contract';
import { DAY_MS } from '../kit/time';

class NamedZone extends ICAL.Timezone {
  // Looking up an offset is slow, and most months have only one.
  readonly #steadyMonths = new Map<number, number | null>();
  readonly #zone: IANAZone;

  constructor(name: string) {
    super({ tzid: name });
    this.#zone = IANAZone.create(name);
  }

  override utcOffset({ year, month, day, hour, minute }: ICAL.Time): number {
    const first = Date.UTC(year, month - 1);
    if (!this.#steadyMonths.has(first)) {
      const offset = this.#zone.offset(first - DAY_MS);
      const steady = offset === this.#zone.offset(first + 32 * DAY_MS);
      this.#steadyMonths.set(first, steady ? offset : null);
    }
    const wall = Date.UTC(year, month - 1, day, hour, minute);
    return 60 * (this.#steadyMonths.get(first) ?? this.#offsetNearChange(wall));
  }

  /** RFC 5545, 3.3.5: a repeated time is its first; a skipped one takes the earlier offset. */
  #offsetNearChange(wall: number): number {
    const before = this.#zone.offset(wall - DAY_MS);
    const after = this.#zone.offset(wall + DAY_MS);
    const fits = (offset: number) => this.#zone.offset(wall - offset * 60_000) === offset;
    return fits(before) || !fits(after) ? before : after;
  }
}

/** Prefers today's rules for a known name, since a calendar's own copy can be years old. */
export class ZonedCalendar extends ICAL.Component {
  readonly #zones = new Map<string, ICAL.Timezone>();

  override getTimeZoneByID(tzid: string): ICAL.Timezone {
    const zone = this.#zones.get(tzid) ?? this.#find(tzid);
    this.#zones.set(tzid, zone);
    return zone;
  }

  #find(tzid: string): ICAL.Timezone {
    const name = findIana(tzid, '001')[0] ?? tzid;
    const zone = IANAZone.isValidZone(name) ? new NamedZone(name) : super.getTimeZoneByID(tzid);
    if (!zone) throw new SourceError(`The calendar uses a time zone, “${tzid}”, that is not known`);
    return zone;
  }
}
