// The picture of a row's state. The row itself is the control, so there is one large target.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';

export type Mark = 'switch' | 'checkbox' | 'radio';

const ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

type Props = { mark: Mark; checked: boolean; disabled?: boolean };

export function RowMark({ mark, checked, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  const color = disabled ? colors.onSurfaceDisabled : checked ? colors.primary : colors.outline;
  if (mark !== 'switch') return <Icon name={ICONS[mark][checked ? 1 : 0]} color={color} />;
  return (
    <View
      style={[
        styles.track,
        checked
          ? { backgroundColor: color, alignItems: 'flex-end' }
          : { borderColor: color, borderWidth: 2 },
      ]}>
      <View
        style={[
          styles.thumb,
          checked
            ? { backgroundColor: colors.onPrimary }
            : [styles.small, { backgroundColor: color }],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    height: 28,
    borderRadius: 14,
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  thumb: { width: 20, height: 20, borderRadius: 10 },
  small: { width: 16, height: 16 },
});
