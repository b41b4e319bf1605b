// After the trial: the way to ask for activation, or that a request is awaiting its answer.
import type { Ticket } from '@signage/core/support/api';
import type { ReactElement } from 'react';
import { Notice } from '../components/Notice';
import { useAccount } from '../services/account';
import { t } from '../services/i18n';
import type { Waiting } from './outbox';
import { requestActivation } from './requestActivation';

type Props = { messages: (Ticket | Waiting)[] | undefined };

export function ActivationNotice({ messages }: Props): ReactElement | null {
  const { name, plan_status: plan } = useAccount().organization;
  if (plan !== 'expired') return null;
  const request = t('support.activation.message', { name });
  const asked = messages?.some(
    (item) => item.message === request && (!('state' in item) || item.state === 'open'),
  );
  const ask = { label: t('support.activation.action'), onPress: () => requestActivation(name) };
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      text={t('common.guard.expiredTitle')}
      detail={asked ? t('support.activation.asked') : undefined}
      action={asked ? undefined : ask}
    />
  );
}
