// A number of canvas pixels. The canvas follows the typing, as far as the range allows.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { typedNumber } from '../../apps/settings/typedNumber';
import { TextBox } from '../../components/forms/TextBox';
import { t } from '../../services/i18n';
import { clamp } from '../canvas/dragging';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function PixelField({ label, value, min, max, onChange }: Props): ReactElement {
  // What was typed shows for as long as the value is the one that it gave.
  const [typed, setTyped] = useState<{ text: string; gave: number; fits: boolean }>();
  const shown = typed?.gave === value ? typed : undefined;

  const type = (text: string): void => {
    const number = typedNumber(text, true);
    const gave = typeof number === 'number' ? clamp(Math.round(number), min, max) : value;
    setTyped({ text, gave, fits: gave === (number ?? gave) });
    onChange(gave);
  };
  return (
    <View style={styles.field}>
      <TextBox
        selectTextOnFocus
        label={label}
        keyboardType="number-pad"
        value={shown?.text ?? String(value)}
        error={shown && !shown.fits ? t('layouts.zone.range', { min, max }) : undefined}
        onChangeText={type}
        onBlur={() => setTyped(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 80, minWidth: 80 } });
