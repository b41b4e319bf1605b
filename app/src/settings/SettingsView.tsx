// The user's account, organisation, plan, notifications and permissions, in folding groups.
import type { ReactElement } from 'react';
import { NotificationSettings } from '../alerts/NotificationSettings';
import { FoldingGroup } from '../components/lists/FoldingGroup';
import { Row } from '../components/lists/Row';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { useNav } from '../navigation/useNav';
import { confirm } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { signOut } from '../services/signOut';
import { useOutbox } from '../support/outbox';
import { AccountGroup } from './account/AccountGroup';
import { OrganizationGroup } from './OrganizationGroup';
import { PermissionsGroup } from './permissions/PermissionsGroup';
import { PlanGroup } from './PlanGroup';

async function signOutUnlessUnsent(): Promise<void> {
  const count = useOutbox.getState().waiting.length;
  const question = {
    title: t('settings.unsent.title', { count }),
    message: t('settings.unsent.message', { count }),
    confirmLabel: t('accounts.signOut'),
  };
  if (count === 0 || (await confirm(question))) await signOut();
}

export function SettingsView(): ReactElement {
  const nav = useNav();
  return (
    <Page title={t('settings.title')}>
      <ScrollBody flush>
        <AccountGroup />
        <OrganizationGroup />
        <PlanGroup />
        <FoldingGroup
          icon="bell-outline"
          title={t('settings.notifications.title')}
          description={t('settings.notifications.hint')}>
          <NotificationSettings />
        </FoldingGroup>
        <PermissionsGroup />
        <Row
          chevron
          icon="lifebuoy"
          title={t('support.contact')}
          onPress={() => nav.push('Support')}
        />
        <Row icon="logout" title={t('accounts.signOut')} onPress={signOutUnlessUnsent} />
      </ScrollBody>
    </Page>
  );
}
