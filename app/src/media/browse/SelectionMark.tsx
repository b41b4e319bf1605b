// A ring on a tile that can be selected. It shows the tile's place, which is its order in a playlist.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CappedText } from '../../components/CappedText';
import { space, useTheme } from '../../theme';

type Props = { place: number };

export function SelectionMark({ place }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.ring,
        place
          ? { backgroundColor: colors.primary, borderColor: colors.surface }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}>
      {place > 0 && (
        <CappedText
          variant="labelMedium"
          maxFontSizeMultiplier={1.2}
          style={{ color: colors.onPrimary }}>
          {place}
        </CappedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    minWidth: 26,
    height: 26,
    paddingHorizontal: space.xs,
    borderRadius: 13,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
