// The notification settings, as reached from Alerts.
import type { ReactElement } from 'react';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { t } from '../services/i18n';
import { NotificationSettings } from './NotificationSettings';

export function NotificationsView(): ReactElement {
  return (
    <Page title={t('alerts.settings.title')}>
      <ScrollBody flush>
        <NotificationSettings />
      </ScrollBody>
    </Page>
  );
}
