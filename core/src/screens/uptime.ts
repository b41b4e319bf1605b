// Uptime strips, worked out from a screen's changes of status.
import type { UptimeStrip } from './api';
import type { ScreenStatus } from './screen';

export type StatusChange = { at: number; status: ScreenStatus };
type Span = { start: number; end: number };

const WORST_FIRST = ['offline', 'attention', 'online'] as const;

function measure(
  changes: StatusChange[],
  span: Span,
): { status: ScreenStatus; uptime: number | null } {
  const spent = { online: 0, attention: 0, offline: 0, unpaired: 0 };
  changes.forEach(({ at, status }, index) => {
    const until = Math.min(changes[index + 1]?.at ?? Infinity, span.end);
    spent[status] += Math.max(0, until - Math.max(at, span.start));
  });
  const up = spent.online + spent.attention;
  return {
    status: WORST_FIRST.find((status) => spent[status] > 0) ?? 'unpaired',
    uptime: up + spent.offline > 0 ? up / (up + spent.offline) : null,
  };
}

/** `changes` are oldest first. Before the first, there is no data. */
export function uptimeStrip(changes: StatusChange[], span: Span, count: number): UptimeStrip {
  const edge = (index: number): number =>
    Math.round(span.start + ((span.end - span.start) * index) / count);
  return {
    uptime: measure(changes, span).uptime,
    buckets: Array.from({ length: count }, (_, index) => ({
      start: new Date(edge(index)).toISOString(),
      end: new Date(edge(index + 1)).toISOString(),
      ...measure(changes, { start: edge(index), end: edge(index + 1) }),
    })),
  };
}
