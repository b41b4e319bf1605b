// A weekday's short name, over its column.
import type { ReactElement } from 'react';
import { CappedText } from '../../components/CappedText';
import { useTheme } from '../../theme';
import { weekdayName } from '../words';

type Props = { weekday: number };

export function WeekdayLabel({ weekday }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <CappedText
      variant="bodySmall"
      maxFontSizeMultiplier={1.2}
      style={{ color: colors.onSurfaceVariant }}>
      {weekdayName(weekday, 'short')}
    </CappedText>
  );
}
