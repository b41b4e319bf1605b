// Opens what a tapped push is about, which may be in another of the user's organisations.
import type { Push } from '@signage/core/alerts/api';
import { useEffect } from 'react';
import { create } from 'zustand';
import { openView } from '../../navigation/useNav';
import { useAccount, type Account } from '../../services/account';
import { confirm } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { switchOrganization } from '../../services/switchOrganization';

/** Outside React, to outlast a switch of organisation. */
const useTapped = create<{ push: Push | null }>(() => ({ push: null }));

export function openPush(push: Push): void {
  useTapped.setState({ push });
}

/** It asks, since switching closes whatever is being edited. */
async function offerSwitch(push: Push, { organizations }: Account): Promise<void> {
  const name = organizations.find(({ id }) => id === push.organization_id)?.name;
  if (!name) return toast.info(t('alerts.elsewhere.left'));
  const agreed = await confirm({
    title: t('alerts.elsewhere.title', { name }),
    message: t('alerts.elsewhere.message'),
    confirmLabel: t('alerts.elsewhere.switch'),
  });
  if (!agreed) return;
  await switchOrganization(push.organization_id);
  openPush(push);
}

/** Acts on `openPush`, once the tabs are there. */
export function useOpenPush(): void {
  const account = useAccount();
  const push = useTapped((tapped) => tapped.push);
  useEffect(() => {
    if (!push) return;
    useTapped.setState({ push: null });
    if (push.organization_id !== account.organization.id)
      offerSwitch(push, account).catch(toast.error);
    else if (push.screen_id) openView('ScreenDetail', { id: push.screen_id });
    else openView('Screens', { location_id: push.location_id });
  }, [push, account]);
}
