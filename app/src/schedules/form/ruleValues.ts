// What the rule form starts from.
import {
  EVERY_DAY,
  inputOf,
  USUAL_PRIORITY,
  type RuleInput,
  type ScheduleRule,
} from '@signage/core/schedules/rule';
import { localDate } from '@signage/core/schedules/wallClock';
import type { PickedProgramme } from '../../content/ProgrammePicker';
import { phoneZone } from '../../services/format';
import type { Place, PlaceIds } from '../places';

/** A saved rule, a rule to copy, or what a new one is filled in with. */
export type RuleParams = PlaceIds & {
  id?: string;
  copy_of?: string;
  content_id?: string;
  date?: string;
  weekday?: number;
  start_time?: string;
  end_time?: string;
};

export type TargetLabel = { name: string; time_zone: string | null };

/** A rule's fields, and the names behind its ids. */
export type RuleStart = {
  values: RuleInput;
  content: PickedProgramme | undefined;
  target: TargetLabel | undefined;
};

export const DAYPARTS = {
  allDay: { start_time: '00:00', end_time: '24:00' },
  breakfast: { start_time: '06:00', end_time: '11:00' },
  lunch: { start_time: '11:00', end_time: '14:00' },
  afternoon: { start_time: '14:00', end_time: '17:00' },
  dinner: { start_time: '17:00', end_time: '22:00' },
  late: { start_time: '22:00', end_time: '02:00' },
};

export function startFromRule(rule: ScheduleRule): RuleStart {
  const { target_name: name, time_zone } = rule;
  return {
    values: { ...inputOf(rule), paused: false },
    content: { type: rule.content_type, id: rule.content_id, name: rule.content_name },
    target: name === null ? undefined : { name, time_zone },
  };
}

export function startAfresh(
  params: RuleParams,
  place: Place | null,
  content: PickedProgramme | undefined,
): RuleStart {
  return {
    values: {
      target_type: place?.type ?? 'organization',
      target_id: place?.id ?? null,
      content_type: content?.type ?? 'playlist',
      content_id: content?.id ?? '',
      start_date: params.date ?? localDate(Date.now(), place?.time_zone ?? phoneZone()),
      end_date: null,
      start_time: params.start_time ?? DAYPARTS.allDay.start_time,
      end_time: params.end_time ?? DAYPARTS.allDay.end_time,
      weekdays: params.weekday ? [params.weekday] : EVERY_DAY,
      priority: USUAL_PRIORITY,
      paused: false,
    },
    content,
    target: place ?? undefined,
  };
}

/** What each part of the form is given. */
export type RuleFieldProps = {
  values: RuleInput;
  errors: Partial<Record<keyof RuleInput, string>>;
  disabled: boolean;
  onChange: (changes: Partial<RuleInput>) => void;
};
