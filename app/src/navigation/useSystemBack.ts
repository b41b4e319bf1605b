import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useInView } from './useInView';

/** While this view is on show, Android's Back runs `onBack`, if given, and does not leave it. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const inView = useInView();
  const latest = useRef(onBack);
  useEffect(() => void (latest.current = onBack));
  const wanted = Platform.OS === 'android' && inView && onBack !== undefined;
  // The newest listener is asked first, so listening afresh would jump ahead of an open question.
  useEffect(() => {
    if (!wanted) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current?.();
      return true;
    });
    return () => listener.remove();
  }, [wanted]);
}
