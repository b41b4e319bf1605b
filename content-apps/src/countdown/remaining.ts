// How long a countdown has left.
import { MINUTE_MS, addDays } from '@signage/core/schedules/calendar';
import { instantAt, localDate } from '@signage/core/schedules/wallClock';
import type { Config } from './app';

/** Whole seconds; zero while the message shows. */
export function secondsLeft(config: Config, now: number, locationZone: string): number {
  const zone = config.time_zone ?? locationZone;
  const on = (date: string) => instantAt({ date, time: config.time }, zone);
  const until = (target: number) => Math.max(0, Math.ceil((target - now) / 1000));
  if (config.date) return until(on(config.date));

  // Yesterday's message may run past midnight.
  let date = addDays(localDate(now, zone), -1);
  while (on(date) + config.message_minutes * MINUTE_MS <= now) date = addDays(date, 1);
  return until(on(date));
}
