import { ruleRoutes, type RuleFilter } from '@signage/core/schedules/api';
import type { RuleState, ScheduleRule } from '@signage/core/schedules/rule';
import { useState } from 'react';
import { useApiList, useApiQuery, type ApiList } from '../../services/api/hooks';
import { useSearch } from '../../services/useSearch';
import { SCHEDULE_INPUTS } from '../resources';

export type RuleListState = {
  list: ApiList<ScheduleRule>;
  counts: Record<RuleState, number> | undefined;
  search: string;
  onSearch: (text: string) => void;
  state: RuleState | undefined;
  setState: (state: RuleState | undefined) => void;
};

/** The rules within a scope, with their search and state filter. */
export function useRuleList(scope: RuleFilter, enabled: boolean): RuleListState {
  const { q, search, onSearch } = useSearch();
  const [state, setState] = useState<RuleState>();
  const query = { ...scope, q };
  const options = { enabled, alsoOn: SCHEDULE_INPUTS, keepPrevious: true };
  const list = useApiList(ruleRoutes.list, { query: { ...query, state } }, options);
  const counts = useApiQuery(ruleRoutes.counts, { query }, options).data;
  return { list, counts, search, onSearch, state, setState };
}
