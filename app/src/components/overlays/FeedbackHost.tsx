// Shows toasts and questions. The app has one and so has each sheet; the topmost does the showing.
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { useDialogs } from '../../services/feedback/dialogs';
import { resumeToast } from '../../services/feedback/toast';
import { space } from '../../theme';
import { OpenQuestion } from './OpenQuestion';
import { ToastBubble } from './ToastBubble';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

const bubble: ToastConfig[string] = (params) => <ToastBubble {...params} />;
const TOASTS: ToastConfig = { success: bubble, info: bubble, error: bubble };

/** Clears the tab bar and a floating button. */
const TOAST_OFFSET = 148;

export function FeedbackHost(): ReactElement | null {
  const id = useId();
  const insets = useSafeAreaInsets();
  const isTop = useHosts(({ ids }) => ids.at(-1) === id);
  const dialog = useDialogs(({ queue }) => queue[0]);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  useEffect(() => {
    if (isTop) resumeToast();
  }, [isTop]);
  if (!isTop) return null;
  return (
    <>
      {dialog && (
        // It has no window of its own on a phone, so VoiceOver would read on beneath it.
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <OpenQuestion key={dialog.id} dialog={dialog} />
        </View>
      )}
      <Toast
        config={TOASTS}
        topOffset={insets.top + space.sm}
        bottomOffset={insets.bottom + TOAST_OFFSET}
      />
    </>
  );
}
