// Rows for how the user is told of alerts, and the owner's webhook. Settings shows them too.
import { alertRoutes } from '@signage/core/alerts/api';
import { useState, type ReactElement } from 'react';
import { EditRow } from '../components/EditControls';
import { Loaded } from '../components/Loaded';
import { useAccount } from '../services/account';
import { useApiMutation, useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { MutedLocationsSheet } from './MutedLocationsSheet';
import { NotificationPermission } from './push/NotificationPermission';
import { WebhookRow } from './WebhookRow';

const SWITCHES = [
  ['push', 'cellphone-message'],
  ['email', 'email-outline'],
  ['recoveries', 'check-circle-outline'],
] as const;

export function NotificationSettings(): ReactElement {
  const { role, user } = useAccount();
  const query = useApiQuery(alertRoutes.settings, {}, { alsoOn: ['locations'] });
  const update = useApiMutation(alertRoutes.updateSettings);
  const [muting, setMuting] = useState(false);
  return (
    <Loaded query={query}>
      {(settings) => (
        <>
          <NotificationPermission />
          {SWITCHES.map(([name, icon]) => (
            <EditRow
              key={name}
              need="member"
              mark="switch"
              checked={settings[name]}
              icon={icon}
              title={t(`alerts.settings.${name}`)}
              description={t(`alerts.settings.${name}Hint`, { email: user.email })}
              onPress={() => update.mutate({ body: { [name]: !settings[name] } })}
            />
          ))}
          <EditRow
            need="member"
            chevron
            icon="bell-off-outline"
            title={t('alerts.settings.muted')}
            description={t('alerts.settings.mutedCount', {
              count: settings.muted_location_ids.length,
            })}
            onPress={() => setMuting(true)}
          />
          {muting && (
            <MutedLocationsSheet
              mutedIds={settings.muted_location_ids}
              onClose={() => setMuting(false)}
            />
          )}
          {role === 'owner' && <WebhookRow />}
        </>
      )}
    </Loaded>
  );
}
