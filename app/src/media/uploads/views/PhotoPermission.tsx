// Whether the phone lets the app at its photo library, and how to allow it. A browser has no such setting.
import { useMediaLibraryPermissions } from 'expo-image-picker';
import { useEffect, type ReactElement } from 'react';
import { AppState, Platform } from 'react-native';
import { PermissionRow } from '../../../components/lists/PermissionRow';
import { t } from '../../../services/i18n';

export function PhotoPermission(): ReactElement | null {
  const [permission, request, check] = useMediaLibraryPermissions();
  useEffect(() => {
    const returning = AppState.addEventListener('change', () => void check());
    return () => returning.remove();
  }, [check]);
  if (!permission || Platform.OS === 'web') return null;
  return (
    <PermissionRow
      title={t('media.source.photos')}
      state={permission.granted ? 'granted' : permission.canAskAgain ? 'undetermined' : 'denied'}
      deniedHint={t('media.permission.denied')}
      onRequest={request}
    />
  );
}
