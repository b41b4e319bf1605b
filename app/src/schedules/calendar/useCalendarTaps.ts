import { dayOf, timeOf, weekdayOf } from '@signage/core/schedules/calendar';
import { useNav } from '../../navigation/useNav';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { idsOf, type Place } from '../places';
import type { CalendarTaps } from './grid';
import { shadowLabel } from './labels';
import { SHADOW_ICONS } from './ShadowView';

/** A block or a hidden rule opens its rule, and a gap starts a new one there. */
export function useCalendarTaps(place: Place | null | undefined): CalendarTaps {
  const nav = useNav();
  const { visible, guard } = useEditGuard();
  const open = (id: string): void => nav.push('ScheduleRule', { id });
  const add: CalendarTaps['onGap'] = (date, { start, end }) =>
    nav.push('ScheduleRule', {
      ...(place && idsOf(place)),
      date,
      weekday: weekdayOf(dayOf(date)),
      start_time: timeOf(start),
      end_time: timeOf(end),
    });
  return {
    onBlock: ({ segment }) => (segment.rule_id ? open(segment.rule_id) : nav.push('ShowNow')),
    onShadow: (shadow) => {
      const [first, second] = shadow.rules;
      if (first && !second) return open(first.id);
      showActions(
        shadowLabel(shadow),
        shadow.rules.map(({ id, name, empty }) => ({
          label: name,
          hint: t(empty ? 'schedules.calendar.passedOver' : 'schedules.calendar.hidden'),
          icon: empty ? SHADOW_ICONS.empty : SHADOW_ICONS.hidden,
          onPress: () => open(id),
        })),
      );
    },
    onGap: visible ? guard(add) : undefined,
  };
}
