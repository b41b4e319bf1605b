// A colour: one of the swatches, or any other by its code.
import { colour } from '@signage/core/api/fields';
import { NAMED_COLOURS, type ColourName } from '@signage/core/layouts/colours';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Hint } from '../../components/Hint';
import { IconAction } from '../../components/IconAction';
import { promptName } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { Toggle } from './Toggle';

type Props = {
  label: string;
  value: string | null;
  onChange: (colour: string) => void;
  /** Offers "None". */
  onClear?: () => void;
};

/** Brand guides write a code in capitals, without its #, or in three digits. */
const typedColour = z
  .string()
  .trim()
  .toLowerCase()
  .transform((code) => code.replace(/^#?/, '#').replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'))
  .pipe(colour);

export function ColourField({ label, value, onChange, onClear }: Props): ReactElement {
  const swatches = Object.entries(NAMED_COLOURS) as [ColourName, string][];
  const type = () =>
    promptName({
      title: label,
      label: t('layouts.colour.code'),
      initial: value?.slice(0, 7),
      schema: typedColour,
      confirmLabel: t('common.action.done'),
      onSubmit: onChange,
    });
  return (
    <View style={styles.field}>
      <Hint>{label}</Hint>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {onClear && (
          <Toggle
            role="radio"
            icon="cancel"
            label={t('layouts.colour.none')}
            checked={value === null}
            onPress={onClear}
          />
        )}
        {swatches.map(([name, code]) => (
          <Toggle
            key={name}
            role="radio"
            swatch={code}
            label={t(`layouts.colour.${name}`)}
            checked={value === code}
            onPress={() => onChange(code)}
          />
        ))}
        {value && swatches.every(([, code]) => code !== value) && (
          <Toggle role="radio" swatch={value} label={value} checked onPress={type} />
        )}
        <IconAction icon="palette-outline" label={t('layouts.colour.other')} onPress={type} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
});
