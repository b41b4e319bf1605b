// The plan, what is left of a trial, and how to have it activated.
import type { ReactElement } from 'react';
import { FoldingGroup } from '../components/lists/FoldingGroup';
import { Row } from '../components/lists/Row';
import { useNav } from '../navigation/useNav';
import { useAccount } from '../services/account';
import { formatMoment } from '../services/format';
import { t } from '../services/i18n';
import { requestActivation } from '../support/requestActivation';

const ICONS = { trial: 'timer-sand', active: 'check-circle-outline', expired: 'lock-outline' };

export function PlanGroup(): ReactElement {
  const nav = useNav();
  const { organization } = useAccount();
  const { name, plan_status: status, trial_days_left: days } = organization;
  const summary = {
    trial: t('accounts.trial', { count: days ?? 0 }),
    active: t('settings.plan.activeSummary'),
    expired: t('common.guard.expiredTitle'),
  }[status];
  return (
    <FoldingGroup
      icon="card-account-details-star-outline"
      title={t('settings.plan.title')}
      description={summary}
      startOpen={status === 'expired'}>
      <Row
        icon={ICONS[status]}
        title={t(`settings.plan.${status}`, { time: formatMoment(organization.trial_ends_at) })}
        description={t(`settings.plan.${status}Hint`)}
      />
      {status !== 'active' && (
        <Row
          chevron
          icon="lock-open-check-outline"
          title={t('support.activation.action')}
          onPress={async () => (await requestActivation(name)) && nav.navigate('Support')}
        />
      )}
    </FoldingGroup>
  );
}
