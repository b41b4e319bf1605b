// A day's prayer times, computed by adhan.
import { addDays } from '@signage/core/schedules/calendar';
import { localDate } from '@signage/core/schedules/wallClock';
import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  PolarCircleResolution,
  PrayerTimes,
} from 'adhan';
import { daysBetween } from '../kit/time';
import type { Config } from './app';

export type Prayer = { name: string; at: number };

function inRamadan(date: string): boolean {
  const months = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    month: 'numeric',
    timeZone: 'UTC',
  });
  return (
    months.resolvedOptions().calendar === 'islamic-umalqura' &&
    parseInt(months.format(Date.parse(date))) === 9
  );
}

export function timetable({ city, method, madhab }: Config, date: string): Prayer[] {
  const place = new Coordinates(city.latitude, city.longitude);
  const rules = CalculationMethod[method]();
  rules.madhab = madhab;
  rules.highLatitudeRule = HighLatitudeRule.recommended(place);
  rules.polarCircleResolution = PolarCircleResolution.AqrabBalad;
  // This method's Isha is half an hour later in Ramadan, and an evening belongs to the next day.
  if (method === 'UmmAlQura' && inRamadan(addDays(date, 1))) rules.adjustments.isha = 30;

  // adhan reads the day in the device's own zone.
  const on = (day: string) => new PrayerTimes(place, new Date(`${day}T12:00`), rules);
  // Near the date line, a city's calendar can be a day from its longitude's.
  const times = on(
    addDays(date, daysBetween(localDate(on(date).dhuhr.getTime(), city.time_zone), date)),
  );
  const named = {
    Fajr: times.fajr,
    Sunrise: times.sunrise,
    Dhuhr: times.dhuhr,
    Asr: times.asr,
    Maghrib: times.maghrib,
    Isha: times.isha,
  };
  return Object.entries(named)
    .map(([name, at]) => ({ name, at: at.getTime() }))
    .filter(({ at }) => !Number.isNaN(at));
}
