import { findApp } from '@signage/content-apps/catalogue';
import type { ReactElement } from 'react';
import type { ViewProps } from '../navigation/views';
import { AppEditor } from './AppEditor';
import { UnknownApp } from './UnknownApp';

export function NewAppView({ route }: ViewProps<'NewApp'>): ReactElement {
  const app = findApp(route.params.app_key);
  return app ? <AppEditor key={app.key} app={app} /> : <UnknownApp />;
}
