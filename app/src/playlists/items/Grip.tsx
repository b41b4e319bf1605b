// The handle that a row is dragged by. A screen reader or an arrow key moves the row by one.
import { MAX_ITEMS } from '@signage/core/playlists/items';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { claimTouches } from '../../components/claimTouches';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../theme';

// Without these a browser scrolls the list, or selects text, instead of dragging.
const IN_BROWSER = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
} as object as ViewStyle;
export const GRIP_WIDTH = 48;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number | undefined> = { ArrowUp: -1, ArrowDown: 1 };

type Props = {
  label: string;
  position: number;
  held: boolean;
  onDrag: () => void;
  onStep: (step: number) => void;
};

export function Grip({ label, position, held, onDrag, onStep }: Props): ReactElement {
  const { colors } = useTheme();
  const keys = {
    tabIndex: 0 as const,
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      const step = KEY_STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      onStep(step);
    },
  };
  return (
    <View
      {...(Platform.OS === 'web' && keys)}
      ref={claimTouches}
      testID={held ? 'held-grip' : undefined}
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={MAX_ITEMS}
      aria-valuenow={position}
      aria-valuetext={String(position)}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => onDrag()}
      style={[styles.grip, Platform.OS === 'web' && IN_BROWSER]}>
      <Icon name="drag-horizontal-variant" color={held ? colors.primary : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: { width: GRIP_WIDTH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
