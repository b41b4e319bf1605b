import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(notify: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Always false on the web, where the window shrinks instead. */
export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
