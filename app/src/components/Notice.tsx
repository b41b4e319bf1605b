// A line or two that the reader should not miss, with at most one thing to do about it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, TOUCH, useTheme, type Tone } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';

type Props = {
  text: string;
  detail?: string;
  tone?: Tone;
  icon?: string;
  action?: { label: string; onPress: () => unknown };
};

export function Notice({
  text,
  detail,
  tone = 'info',
  icon = 'information-outline',
  action,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].container }]}>
      <View style={[styles.message, { flexBasis: detail ? 240 : 180 }]}>
        <Icon name={icon} size={20} color={tones[tone].main} />
        <View style={styles.words}>
          <Text variant="bodyMedium">{text}</Text>
          {detail && (
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && <Button mode="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    paddingHorizontal: space.md,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  action: { marginRight: -space.sm },
});
