// The rules that play one playlist or layout.
import type { ReactElement } from 'react';
import { EditFab } from '../../components/EditControls';
import { Page } from '../../components/Page';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import { useProgramme } from '../useProgramme';
import { RuleList } from './RuleList';
import { useRuleList } from './useRuleList';

type Props = { contentId: string };

export function ContentRules({ contentId: content_id }: Props): ReactElement {
  const nav = useNav();
  const rules = useRuleList({ content_id }, true);
  const programme = useProgramme(content_id);
  return (
    <Page
      title={t('schedules.title')}
      subtitle={programme.data?.name}
      query={rules.list}
      fab={
        <EditFab
          label={t('schedules.addRule')}
          onPress={() => nav.push('ScheduleRule', { content_id })}
        />
      }>
      <RuleList {...rules} />
    </Page>
  );
}
