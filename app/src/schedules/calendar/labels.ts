// What the calendar's blocks are called, on the page and to a screen reader.
import { DAY_MINUTES, timeOf } from '@signage/core/schedules/calendar';
import { DRAFT_ID } from '@signage/core/schedules/rule';
import { formatTime } from '../../services/format';
import { t } from '../../services/i18n';
import type { Block, Minutes, Shadow } from './days';

export const hoursOf = ({ start, end }: Minutes): string =>
  end - start === DAY_MINUTES
    ? t('schedules.rule.daypart.allDay')
    : `${formatTime(timeOf(start))}–${formatTime(timeOf(end))}`;

export function nameOf({ segment, name }: Block): string {
  if (name === null) return t('schedules.idle');
  return segment.source === 'assigned' ? t('schedules.calendar.assigned', { name }) : name;
}

export function detailOf(block: Block): string {
  const { source, rule_id } = block.segment;
  return [
    hoursOf(block),
    source === 'takeover' && t('schedules.calendar.takeover'),
    block.priority && t('schedules.priority', { priority: block.priority }),
    rule_id === DRAFT_ID && t('schedules.calendar.draft'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const isEmptyShadow = ({ rules }: Shadow): boolean => rules.some((rule) => rule.empty);

export function shadowLabel(shadow: Shadow): string {
  const key = isEmptyShadow(shadow)
    ? 'schedules.calendar.passedOverRules'
    : 'schedules.calendar.hiddenRules';
  return t(key, { count: shadow.rules.length, names: shadow.rules[0]?.name });
}
