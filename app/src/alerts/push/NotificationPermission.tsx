// Whether the system lets the app show notifications, and how to allow it.
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform } from 'react-native';
import { PermissionRow, type PermissionState } from '../../components/lists/PermissionRow';
import { t } from '../../services/i18n';
import { notifier } from './notifier';

type Props = { onlyIfFixable?: boolean };

export function NotificationPermission({ onlyIfFixable }: Props): ReactElement | null {
  const [state, setState] = useState<PermissionState>();
  const check = useCallback(() => void notifier.permission().then(setState), []);
  useEffect(() => {
    check();
    // The user may be coming back from the system's settings.
    const listener = AppState.addEventListener('change', check);
    return () => listener.remove();
  }, [check]);
  if (!state || (onlyIfFixable && (state === 'granted' || state === 'unavailable'))) return null;
  return (
    <PermissionRow
      title={t('alerts.permission.title')}
      state={state}
      deniedHint={t(
        Platform.OS === 'web' ? 'alerts.permission.deniedWeb' : 'alerts.permission.denied',
      )}
      onRequest={() => notifier.askPermission().then(check)}
    />
  );
}
