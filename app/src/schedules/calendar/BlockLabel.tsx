// The words on a block: its name and hours, or in a week's narrow column only its name.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CappedText } from '../../components/CappedText';
import { space } from '../../theme';
import { isGap, type Block } from './days';
import { detailOf, nameOf } from './labels';

type Props = { block: Block; top: number; height: number; color: string; narrow: boolean };

const LINE = 16;
const NARROW_LINES = 3;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function BlockLabel({ block, top, height, color, narrow }: Props): ReactElement | null {
  const lines = Math.floor(height / LINE);
  if (lines === 0 || (narrow && isGap(block))) return null;
  const place = { top: top + (lines > 1 ? 3 : 0) };
  if (narrow) {
    // A word to a line, since wrapping would break words in the middle.
    const words = nameOf(block).split(' ').slice(0, Math.min(lines, NARROW_LINES));
    return (
      <View style={[styles.narrow, place]}>
        {words.map((word, index) => (
          <Text key={index} {...ONE_LINE} style={[styles.word, { color }]}>
            {word}
          </Text>
        ))}
      </View>
    );
  }
  return (
    <View style={[styles.wide, place, lines < 3 && styles.inLine]}>
      <CappedText
        {...ONE_LINE}
        variant="labelLarge"
        style={[styles.name, { color, fontWeight: isGap(block) ? '400' : '600' }]}>
        {nameOf(block)}
      </CappedText>
      <CappedText {...ONE_LINE} variant="bodySmall" style={[lines < 3 && styles.rest, { color }]}>
        {detailOf(block)}
      </CappedText>
    </View>
  );
}

const styles = StyleSheet.create({
  narrow: { position: 'absolute', left: 2, right: 0 },
  word: { fontSize: 10, lineHeight: 14, fontWeight: '600', letterSpacing: -0.2 },
  wide: { position: 'absolute', left: space.sm, right: space.xs },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1, letterSpacing: 0 },
  rest: { flex: 1 },
});
