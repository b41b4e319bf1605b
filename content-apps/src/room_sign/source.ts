import type { AppSource } from '../contract';
import type { CalendarData } from '../fetched/moments';
import { readCalendar } from '../formats/calendar';
import type { Config } from './app';

export default {
  async load({ url, show_titles }, context) {
    const body = await context.fetch(url, 'text/calendar, */*;q=0.5');
    const bookings = readCalendar(body, context.now, 7).filter(({ busy }) => busy);
    // A hidden title never leaves the server.
    return {
      events: bookings.map((it) => ({ ...it, place: '', title: show_titles ? it.title : null })),
    };
  },
} satisfies AppSource<Config, CalendarData>;
