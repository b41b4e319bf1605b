// Loads what a rule's form starts from: the saved rule, one to copy, or a place and content.
import { ruleRoutes } from '@signage/core/schedules/api';
import { useState, type ReactElement } from 'react';
import { isGone, NotLoaded } from '../../components/NotLoaded';
import { Page } from '../../components/Page';
import type { ViewProps } from '../../navigation/views';
import { useApiQuery } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { usePlace } from '../places';
import { useProgramme } from '../useProgramme';
import { RuleForm } from './RuleForm';
import { startAfresh, startFromRule } from './ruleValues';

export function RuleView({ route }: ViewProps<'ScheduleRule'>): ReactElement {
  const params = route.params ?? {};
  const sourceId = params.id ?? params.copy_of;
  const rule = useApiQuery(
    ruleRoutes.get,
    { params: { id: sourceId ?? '' } },
    { enabled: !!sourceId },
  );
  const place = usePlace(params);
  const content = useProgramme(params.content_id);

  // A form takes its values once, so it does not start from a copy that is being refreshed.
  // Later refreshes leave it open, with what was entered.
  const [current, setCurrent] = useState(false);
  if (!current && !rule.isFetching) setCurrent(true);
  if (rule.data && current && !isGone(rule)) {
    return <RuleForm start={startFromRule(rule.data)} saved={params.id ? rule.data : undefined} />;
  }
  if (!sourceId && place.data !== undefined && (!params.content_id || content.data)) {
    return <RuleForm start={startAfresh(params, place.data, content.data)} saved={undefined} />;
  }
  return (
    <Page title={t(params.id ? 'schedules.rule.title' : 'schedules.rule.newTitle')}>
      <NotLoaded query={sourceId ? rule : place.data === undefined ? place : content} />
    </Page>
  );
}
