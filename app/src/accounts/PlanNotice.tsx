// The days left of a trial, or that it has ended. An active plan shows nothing.
import type { ReactElement } from 'react';
import { Notice } from '../components/Notice';
import { useNav } from '../navigation/useNav';
import { useAccount } from '../services/account';
import { t } from '../services/i18n';

export function PlanNotice(): ReactElement | null {
  const nav = useNav();
  const { plan_status: status, trial_days_left: days } = useAccount().organization;
  if (status === 'expired') {
    const action = { label: t('common.guard.contact'), onPress: () => nav.navigate('Support') };
    return (
      <Notice
        tone="warning"
        icon="lock-outline"
        text={t('common.guard.expiredTitle')}
        detail={t('common.guard.expired')}
        action={action}
      />
    );
  }
  if (days === null) return null;
  return (
    <Notice
      tone={days <= 2 ? 'warning' : 'info'}
      icon="timer-sand"
      text={t('accounts.trial', { count: days })}
    />
  );
}
