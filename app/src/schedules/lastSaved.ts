// The rule that was saved last, so that the calendar can show whether its screens have it.
import type { RuleInput, ScheduleRule } from '@signage/core/schedules/rule';
import type { ScreenSelection } from '@signage/core/screens/api';
import { create } from 'zustand';

export const useLastSaved = create<{ rule?: ScheduleRule }>(() => ({}));

export const forgetLastSaved = (): void => useLastSaved.setState({ rule: undefined });

export function screensOf({
  target_type,
  target_id,
}: Pick<RuleInput, 'target_type' | 'target_id'>): ScreenSelection {
  if (target_id === null) return { filter: {} };
  if (target_type === 'screen') return { screen_ids: [target_id] };
  return { filter: target_type === 'tag' ? { tag_id: target_id } : { location_id: target_id } };
}
