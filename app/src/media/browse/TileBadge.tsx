// A short fact over a thumbnail, legible on any picture.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CappedText } from '../../components/CappedText';
import { Icon } from '../../components/Icon';
import { space, useTheme } from '../../theme';

type Props = { label: string; icon?: string; alarming?: boolean };

export function TileBadge({ label, icon, alarming }: Props): ReactElement {
  const { stage, colors } = useTheme();
  const color = alarming ? colors.onError : stage.text;
  return (
    <View style={[styles.badge, { backgroundColor: alarming ? colors.error : stage.scrim }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <CappedText
        variant="labelSmall"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.label, { color }]}>
        {label}
      </CappedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: 6,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
  },
  label: { flexShrink: 1, letterSpacing: 0 },
});
