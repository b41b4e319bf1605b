// Whether the user may edit just now. Viewers see no control, an ended trial explains itself, and
// offline the control is disabled while the page says why.
import { obstacleTo, type MemberAccess } from '@signage/core/accounts/roles';
import { openView } from '../navigation/useNav';
import { useAccount } from './account';
import { useOnline } from './connection';
import { confirm } from './feedback/dialogs';
import { toast } from './feedback/toast';
import { t } from './i18n';

/** The `access` of the route that the control calls. */
export type Need = MemberAccess;

export type EditGuard = {
  visible: boolean;
  disabled: boolean;
  /** Nothing is in the way: fields and dragging can be live. */
  allowed: boolean;
  /** Wraps a handler, so that it runs or the user is told why not. */
  guard: <A extends unknown[]>(edit: (...args: A) => unknown) => (...args: A) => void;
};

async function explainExpiry(): Promise<void> {
  const wantsHelp = await confirm({
    title: t('common.guard.expiredTitle'),
    message: t('common.guard.expired'),
    confirmLabel: t('common.guard.contact'),
    cancelLabel: t('common.action.close'),
  });
  if (wantsHelp) openView('Support');
}

export function useEditGuard(need: Need = 'editor'): EditGuard {
  const { role, organization } = useAccount();
  const online = useOnline();
  const obstacle = obstacleTo(need, role, organization.plan_status);
  return {
    visible: obstacle !== 'role',
    disabled: !online,
    allowed: online && !obstacle,
    guard:
      (edit) =>
      (...args) => {
        if (obstacle === 'plan') void explainExpiry();
        else if (!online) toast.info(t('common.guard.offline'));
        else if (!obstacle) edit(...args);
      },
  };
}
