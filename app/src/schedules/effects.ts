// Says what an assignment, a move or a change of zone does to the schedule.
import type { AssignmentEffect, MoveEffect } from '@signage/core/schedules/answers';
import { forecastRoutes } from '@signage/core/schedules/api';
import type { ScreenSelection } from '@signage/core/screens/api';
import { call } from '../services/api/client';
import { confirm } from '../services/feedback/dialogs';
import { formatDuration } from '../services/format';
import { t } from '../services/i18n';
import { sayContent } from './playing/reasons';
import { quoted, sayHours, sayMoment, sayZone } from './words';

const RULES_NAMED = 4;

function sayWait(wait: NonNullable<AssignmentEffect['longest_wait']>): string {
  const { source, content_name, shows_at, time_zone } = wait;
  if (!shows_at) {
    return t(
      source === 'takeover' ? 'schedules.effect.waitsForStop' : 'schedules.effect.neverShows',
    );
  }
  const moment = sayMoment(shows_at, time_zone, Date.now());
  return content_name === null
    ? t('schedules.effect.waitsForDate', { moment })
    : t('schedules.effect.waits', { content: quoted(content_name), moment });
}

/** When assigned content will show, or null if it shows at once. */
export function sayAssignment(effect: AssignmentEffect): string | null {
  const { empty, longest_wait, waiting_count, screen_count } = effect;
  if (empty) return t('schedules.effect.empty');
  if (!longest_wait) return null;
  const wait = sayWait(longest_wait);
  if (screen_count === 1) return wait;
  const name = longest_wait.screen_name;
  return t('schedules.effect.someWait', { count: waiting_count, total: screen_count, name, wait });
}

function sayRules(rules: MoveEffect['lost'], change: 'lost' | 'gained'): string[] {
  const lines = rules.items
    .slice(0, RULES_NAMED)
    .map((rule) => `${quoted(rule.content_name)} (${sayHours(rule)})`)
    .map((rule) => t(`schedules.effect.${change}`, { rule }));
  const count = rules.count - lines.length;
  const more = change === 'lost' ? 'schedules.effect.moreLost' : 'schedules.effect.moreGained';
  return count > 0 ? [...lines, t(more, { count })] : lines;
}

function sayRetimed({ retimed_count: count, time_zone, shift_minutes }: MoveEffect): string[] {
  if (count === 0) return [];
  const text = t('schedules.effect.retimed', { count, zone: sayZone(time_zone) });
  if (!shift_minutes) return [text];
  const span = formatDuration(Math.abs(shift_minutes) * 60);
  return [
    t(shift_minutes > 0 ? 'schedules.effect.ahead' : 'schedules.effect.behind', { text, span }),
  ];
}

async function confirmEffect(effect: MoveEffect, title: string, action: string): Promise<boolean> {
  const { first_switch: first, switch_count: count } = effect;
  const lines = [
    ...sayRules(effect.lost, 'lost'),
    ...sayRules(effect.gained, 'gained'),
    ...sayRetimed(effect),
  ];
  if (lines.length === 0 && !first) return true;
  const message = first
    ? t('schedules.effect.switch', {
        count,
        name: first.screen_name,
        from: sayContent(first.from),
        to: sayContent(first.to),
      })
    : t('schedules.effect.noSwitch');
  return confirm({ title, message, lines, confirmLabel: action });
}

/** Resolves to whether to go ahead. Asks only if the schedule would change. */
export async function confirmMove(
  screens: ScreenSelection,
  location: { id: string; name: string },
): Promise<boolean> {
  const effect = await call(forecastRoutes.move, {
    body: { ...screens, location_id: location.id },
  });
  const title = t('schedules.effect.moveTitle', { name: location.name });
  return confirmEffect(effect, title, t('schedules.effect.move'));
}

/** Resolves to whether to go ahead. Asks only if the schedule would change. */
export async function confirmZoneChange(location_id: string, time_zone: string): Promise<boolean> {
  const effect = await call(forecastRoutes.zoneChange, { body: { location_id, time_zone } });
  const title = t('schedules.effect.zoneTitle', { zone: sayZone(time_zone) });
  return confirmEffect(effect, title, t('schedules.effect.change'));
}
