// Asks before unsaved work is lost.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  });
}

/** Guards a view while `dirty`. After a save, navigate inside the function that this returns. */
export function useDiscardGuard(dirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (leaving.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [dirty]);

  return (navigate) => {
    leaving.current = true;
    navigate();
    leaving.current = false;
  };
}
