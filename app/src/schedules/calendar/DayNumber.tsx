// A date's number, circled if it is today.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CappedText } from '../../components/CappedText';
import { useTheme } from '../../theme';

type Props = { date: string; today: string; muted?: boolean };

export function DayNumber({ date, today, muted }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <CappedText
      variant="labelLarge"
      maxFontSizeMultiplier={1.2}
      style={[
        styles.number,
        muted && { color: colors.onSurfaceVariant, fontWeight: '400' },
        date === today && { backgroundColor: colors.primary, color: colors.onPrimary },
      ]}>
      {Number(date.slice(8))}
    </CappedText>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 24,
    lineHeight: 24,
    borderRadius: 12,
    overflow: 'hidden',
    textAlign: 'center',
    fontWeight: '600',
  },
});
