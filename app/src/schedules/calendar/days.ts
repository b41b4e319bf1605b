// Lays a preview's segments out as blocks on the location's wall clock, day by day.
import type { PreviewSegment, SchedulePreview } from '@signage/core/schedules/answers';
import { MINUTE_MS, dateOf } from '@signage/core/schedules/calendar';
import { stretches } from '@signage/core/schedules/wallClock';
import { opensOn, windowsOf } from '@signage/core/schedules/windows';

/** In minutes since midnight. */
export type Minutes = { start: number; end: number };

export type Block = Minutes & {
  segment: PreviewSegment;
  /** Null where the idle image shows. */
  name: string | null;
  priority: number | undefined;
};

export type Loser = { id: string; name: string; empty: boolean };

/** A time in which rules are active and do not play. */
export type Shadow = Minutes & { rules: Loser[] };

export type CalendarDay = { blocks: Block[]; shadows: Shadow[] };

export const NO_DAY: CalendarDay = { blocks: [], shadows: [] };

/** Joins those that overlap, and those of the same rules that touch. */
function merge(parts: (Minutes & { rule: Loser })[]): Shadow[] {
  const shadows: Shadow[] = [];
  for (const { start, end, rule } of parts.sort((a, b) => a.start - b.start)) {
    const last = shadows.at(-1);
    const known = last?.rules.some(({ id }) => id === rule.id);
    if (last && (start < last.end || (start === last.end && known))) {
      last.end = Math.max(last.end, end);
      if (!known) last.rules.push(rule);
    } else shadows.push({ start, end, rules: [rule] });
  }
  return shadows;
}

const sameWinner = (a: PreviewSegment, b: PreviewSegment): boolean =>
  a.source === b.source && a.rule_id === b.rule_id && a.takeover_id === b.takeover_id;

/** By date. An hour that the clocks repeat is drawn once, as it first plays. */
export function layOut(preview: SchedulePreview): Map<string, CalendarDay> {
  const { segments, time_zone } = preview;
  const names = new Map(preview.content.map(({ id, name }) => [id, name]));
  const rules = new Map(
    preview.rules.map((rule) => [rule.id, { ...rule, windows: windowsOf(rule) }]),
  );
  const timed = segments.map((segment) => ({
    segment,
    from: Date.parse(segment.start),
    to: Date.parse(segment.end),
  }));
  const days = new Map<string, { blocks: Block[]; losers: Parameters<typeof merge>[0] }>();

  for (const stretch of stretches(timed[0]?.from ?? 0, timed.at(-1)?.to ?? 0, time_zone)) {
    const date = dateOf(stretch.day);
    const day = days.get(date) ?? { blocks: [], losers: [] };
    days.set(date, day);
    const minute = (ms: number): number => Math.floor((ms - stretch.midnight) / MINUTE_MS);

    for (const { segment, from, to } of timed) {
      const last = day.blocks.at(-1);
      const start = Math.max(minute(Math.max(from, stretch.start)), last?.end ?? 0);
      const end = minute(Math.min(to, stretch.end));
      if (start >= end) continue;
      if (last && sameWinner(last.segment, segment)) last.end = end;
      else {
        const name = names.get(segment.content_id ?? '') ?? null;
        day.blocks.push({
          start,
          end,
          segment,
          name,
          priority: rules.get(segment.rule_id ?? '')?.priority,
        });
      }

      const addLoser = (id: string, empty: boolean): void => {
        const rule = rules.get(id);
        for (const window of rule?.windows ?? []) {
          const part = { start: Math.max(start, window.start), end: Math.min(end, window.end) };
          if (part.start >= part.end || !opensOn(window, stretch.day)) continue;
          day.losers.push({
            ...part,
            rule: { id, empty, name: names.get(rule?.content_id ?? '') ?? '' },
          });
        }
      };
      for (const id of segment.empty_rule_ids) addLoser(id, true);
      for (const id of segment.hidden_rule_ids) addLoser(id, false);
    }
  }
  return new Map(
    [...days].map(([date, { blocks, losers }]) => [date, { blocks, shadows: merge(losers) }]),
  );
}

/** Whether nothing is scheduled there, so the assigned content or the idle image fills in. */
export const isGap = ({ segment }: Block): boolean =>
  segment.source === 'assigned' || segment.source === 'idle';

const WHOLE_GAP_MINUTES = 6 * 60;

/** The window for a rule added by a tap in a gap: a short gap whole, else the tapped hour. */
export function windowAt(gap: Minutes, tapped: number): Minutes {
  if (gap.end - gap.start <= WHOLE_GAP_MINUTES) return { start: gap.start, end: gap.end };
  const hour = Math.floor(Math.min(Math.max(tapped, gap.start), gap.end - 1) / 60) * 60;
  return { start: Math.max(gap.start, hour), end: Math.min(gap.end, hour + 60) };
}
