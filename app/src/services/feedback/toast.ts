// Short messages, callable from anywhere.
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { messageOf } from '../api/ApiError';

export type ToastAction = { label: string; onPress: () => void };

function show(type: 'success' | 'info' | 'error', text: string, action?: ToastAction): void {
  const visibilityTime = type === 'error' || action ? 7000 : 3500;
  Toast.show({ type, text1: text, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string, action?: ToastAction): void => show('success', text, action),
  info: (text: string, action?: ToastAction): void => show('info', text, action),
  /** Takes a message or whatever was thrown. */
  error: (error: unknown): void =>
    show('error', typeof error === 'string' ? error : messageOf(error)),
};
