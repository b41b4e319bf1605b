// Marks rules that are active but do not play, beside the block that plays instead.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CappedText } from '../../components/CappedText';
import { Icon } from '../../components/Icon';
import { space, useTheme } from '../../theme';
import type { Shadow } from './days';
import { frameOf, type CalendarTaps } from './grid';
import { hoursOf, isEmptyShadow, shadowLabel } from './labels';
import { Spot } from './Spot';

export const SHADOW_WIDTH = { narrow: 8, wide: '28%' } as const;
export const SHADOW_ICONS = { hidden: 'eye-off-outline', empty: 'alert-outline' };

type Props = Pick<CalendarTaps, 'onShadow'> & { shadow: Shadow; narrow: boolean };

export function ShadowView({ shadow, narrow, onShadow }: Props): ReactElement {
  const { tones } = useTheme();
  const empty = isEmptyShadow(shadow);
  const { main, container } = empty ? tones.warning : tones.neutral;
  const frame = frameOf(shadow);
  return (
    <Spot
      label={`${shadowLabel(shadow)}, ${hoursOf(shadow)}`}
      onPress={onShadow && !narrow ? () => onShadow(shadow) : undefined}
      style={[
        frame,
        styles.shadow,
        narrow ? styles.narrow : styles.wide,
        { backgroundColor: container, borderColor: main },
      ]}>
      {!narrow && frame.height >= 20 && (
        <>
          <Icon name={empty ? SHADOW_ICONS.empty : SHADOW_ICONS.hidden} size={14} color={main} />
          <CappedText
            variant="labelSmall"
            numberOfLines={Math.floor(frame.height / 18)}
            maxFontSizeMultiplier={1.3}
            style={[styles.label, { color: main }]}>
            {shadowLabel(shadow)}
          </CappedText>
        </>
      )}
    </Spot>
  );
}

const styles = StyleSheet.create({
  shadow: { right: 1, borderWidth: 1, borderStyle: 'dashed' },
  narrow: { width: SHADOW_WIDTH.narrow - 2 },
  wide: { width: '27%', flexDirection: 'row', gap: space.xs, padding: 3 },
  label: { flex: 1, letterSpacing: 0 },
});
