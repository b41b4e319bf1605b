// A short fact in a rounded badge, such as a status or "5 min ago".
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';

type Props = { label: string; tone?: Tone; icon?: string };

export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { main, container, edge } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: container, borderColor: edge }]}>
      {icon && <Icon name={icon} size={14} color={main} />}
      <Text variant="labelMedium" style={[styles.label, { color: main }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.md,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1, letterSpacing: 0 },
});
