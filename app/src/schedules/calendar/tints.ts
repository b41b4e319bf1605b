// A colour for each piece of content on a calendar.
import type { SchedulePreview } from '@signage/core/schedules/answers';
import type { Theme, Tint } from '../../theme';

export type TintOf = (contentId: string | null) => Tint;

/** Colours go by the age of rules, so they stay put as dates change and as rules are added. */
export function tintsFor(
  { rules }: Pick<SchedulePreview, 'rules'>,
  { palette, tones }: Theme,
): TintOf {
  const order = [...new Set(rules.map((rule) => rule.content_id))];
  return (contentId) => palette[order.indexOf(contentId ?? '') % palette.length] ?? tones.info;
}
