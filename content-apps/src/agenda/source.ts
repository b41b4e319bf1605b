import type { AppSource } from '../contract';
import type { CalendarData } from '../fetched/moments';
import { readCalendar } from '../formats/calendar';
import type { Config } from './app';

// A screen that loses its connection still has this many days to move on to.
const SPARE_DAYS = 14;

export default {
  async load({ url, days }, context) {
    const body = await context.fetch(url, 'text/calendar, */*;q=0.5');
    return { events: readCalendar(body, context.now, days + SPARE_DAYS) };
  },
} satisfies AppSource<Config, CalendarData>;
