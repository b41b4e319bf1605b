// Whether the phone lets the app open its photo library, and how to allow it.
import { useMediaLibraryPermissions } from 'expo-image-picker';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { PermissionRow } from '../../components/lists/PermissionRow';
import { t } from '../../services/i18n';

export function PhotoPermission(): ReactElement | null {
  const [answer, ask, check] = useMediaLibraryPermissions();
  // The user may be coming back from the system's settings.
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => void check());
    return () => listener.remove();
  }, [check]);
  if (!answer) return null;
  return (
    <PermissionRow
      title={t('settings.permissions.photos')}
      state={answer.granted ? 'granted' : answer.canAskAgain ? 'undetermined' : 'denied'}
      deniedHint={t('media.permission.denied')}
      onRequest={ask}
    />
  );
}
