// Short messages, callable from anywhere.
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { messageOf } from '../api/ApiError';

export type ToastAction = { label: string; onPress: () => void };

let current: { params: ToastShowParams; until: number } | undefined;

/** Shows the toast for the time it has left: when a sheet opens over it, or closes under it. */
export function resumeToast(): void {
  const visibilityTime = (current?.until ?? 0) - Date.now();
  // The library lifts a toast over the keyboard only on iOS.
  const position = Keyboard.isVisible() ? 'top' : 'bottom';
  if (visibilityTime > 0) Toast.show({ ...current?.params, visibilityTime, position });
}

function show(type: 'success' | 'info' | 'error', text: string, action?: ToastAction): void {
  const onHide = (): void => (current = undefined);
  current = {
    params: { type, text1: text, props: { action }, onHide },
    until: Date.now() + (type === 'error' || action ? 7000 : 3500),
  };
  resumeToast();
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string, action?: ToastAction): void => show('success', text, action),
  info: (text: string, action?: ToastAction): void => show('info', text, action),
  /** Takes a message or whatever was thrown. */
  error: (error: unknown): void =>
    show('error', typeof error === 'string' ? error : messageOf(error)),
};
