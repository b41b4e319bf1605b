// How a toast looks.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import type { ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '../../services/feedback/toast';
import { radius, space, TOUCH, useTheme } from '../../theme';
import { Icon } from '../Icon';

const ICONS: Record<string, string> = { success: 'check-circle', error: 'alert-circle' };

type Props = ToastConfigParams<{ action?: ToastAction }>;

export function ToastBubble({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: Props): ReactElement | null {
  const { colors } = useTheme();
  if (!isVisible) return null;
  const [backgroundColor, color] =
    type === 'error'
      ? [colors.error, colors.onError]
      : [colors.inverseSurface, colors.inverseOnSurface];
  return (
    <View role="alert" style={[styles.bubble, { backgroundColor }]}>
      <Icon name={ICONS[type] ?? 'information'} size={20} color={color} />
      <Text variant="bodyMedium" style={[styles.text, { color }]}>
        {text1}
      </Text>
      {action && (
        <TouchableRipple
          role="button"
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}>
          <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
            {action.label}
          </Text>
        </TouchableRipple>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps pass through to whatever it covers, except on its own button.
  bubble: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: 14, pointerEvents: 'none' },
  action: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
});
