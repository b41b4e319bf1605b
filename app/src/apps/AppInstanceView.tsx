// A saved app: its form for those who may edit, and only its preview for the rest.
import { findApp } from '@signage/content-apps/catalogue';
import { appRoutes } from '@signage/core/apps/api';
import type { ReactElement } from 'react';
import { isGone, NotLoaded } from '../components/NotLoaded';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { ContentPreview } from '../content/ContentPreview';
import type { ViewProps } from '../navigation/views';
import { useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { AppEditor } from './AppEditor';
import { UnknownApp } from './UnknownApp';

export function AppInstanceView({ route }: ViewProps<'AppInstance'>): ReactElement {
  const { id } = route.params;
  const query = useApiQuery(appRoutes.get, { params: { id } });
  const { visible } = useEditGuard();
  const instance = query.data;

  if (!instance || isGone(query)) {
    return (
      <Page title={t('apps.title')} query={query}>
        <NotLoaded query={query} />
      </Page>
    );
  }
  const app = findApp(instance.app_key);
  if (visible)
    return app ? (
      <AppEditor key={id} app={app} instance={instance} query={query} />
    ) : (
      <UnknownApp />
    );
  return (
    <Page title={instance.name} subtitle={app?.name} query={query}>
      <ScrollBody query={query}>
        <ContentPreview source={{ saved: { type: 'app', id } }} />
      </ScrollBody>
    </Page>
  );
}
