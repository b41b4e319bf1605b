// Status changes, newest first: of every screen, one location, or one screen.
import { alertRoutes, type Alert } from '@signage/core/alerts/api';
import { useCallback, useState, type ReactElement } from 'react';
import { EditIconAction } from '../components/EditControls';
import { IconAction } from '../components/IconAction';
import { FilterBar } from '../components/lists/FilterBar';
import { FilterButton } from '../components/lists/FilterButton';
import { PagedList } from '../components/lists/PagedList';
import { Page } from '../components/Page';
import { LocationFilter } from '../locations/LocationFilter';
import { useNav } from '../navigation/useNav';
import type { ViewProps } from '../navigation/views';
import { save, useApiList, useApiMutation, useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { AlertRow } from './AlertRow';
import { NotificationPermission } from './push/NotificationPermission';

export function AlertsView({ route }: ViewProps<'Alerts'>): ReactElement {
  const nav = useNav();
  const screen_id = route.params?.screen_id;
  const [location_id, setLocationId] = useState<string>();
  const [onlyUnread, setOnlyUnread] = useState(false);
  const list = useApiList(alertRoutes.list, {
    query: { screen_id, location_id, unread: onlyUnread ? 'true' : undefined },
  });
  const unread = useApiQuery(alertRoutes.unread, {}).data?.count;
  const markRead = useApiMutation(alertRoutes.markRead);

  const open = useCallback(
    ({ id, read, screen_id: screenId }: Alert) => {
      // If this fails the alert simply stays unread.
      if (!read) save(alertRoutes.markRead, { body: { ids: [id] } }).catch(() => undefined);
      nav.navigate('ScreenDetail', { id: screenId }, { pop: Boolean(screen_id) });
    },
    [nav, screen_id],
  );

  return (
    <Page
      title={t(screen_id ? 'screens.detail.history' : 'alerts.title')}
      subtitle={screen_id && list.items?.[0]?.screen_name}
      query={list}
      actions={
        !screen_id && (
          <>
            <EditIconAction
              need="member"
              icon="check-all"
              label={t('alerts.markAll')}
              disabled={!unread}
              onPress={() => markRead.mutate({ body: { all: true } })}
            />
            <IconAction
              icon="cog-outline"
              label={t('alerts.settings.title')}
              onPress={() => nav.navigate('Notifications')}
            />
          </>
        )
      }
      toolbar={
        !screen_id && (
          <FilterBar>
            <FilterButton
              label={t('alerts.unread')}
              count={unread}
              active={onlyUnread}
              onPress={() => setOnlyUnread(!onlyUnread)}
            />
            <LocationFilter id={location_id} onChange={setLocationId} />
          </FilterBar>
        )
      }>
      <PagedList
        list={list}
        empty={{
          icon: 'bell-check-outline',
          title: t(onlyUnread ? 'alerts.allRead' : 'alerts.empty'),
          hint: t('alerts.emptyHint'),
        }}
        ListHeaderComponent={screen_id ? null : <NotificationPermission onlyIfFixable />}
        renderItem={({ item }) => <AlertRow alert={item} onPress={open} />}
      />
    </Page>
  );
}
