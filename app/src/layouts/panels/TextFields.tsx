// A text zone's words, size, alignment, weight and colour.
import { FONT_SIZES, MAX_ZONE_TEXT, type Zone } from '@signage/core/layouts/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '../../components/forms/TextBox';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import type { Draft } from '../draft/useDraft';
import { ColourField } from './ColourField';
import { PixelField } from './PixelField';
import { Toggle } from './Toggle';

type Props = { zone: Zone; onChange: Draft['changeZone'] };

export function TextFields({ zone, onChange }: Props): ReactElement {
  return (
    <>
      <TextBox
        multiline
        selectTextOnFocus={zone.text === t('layouts.newText')}
        label={t('layouts.type.text')}
        maxLength={MAX_ZONE_TEXT}
        value={zone.text ?? ''}
        onChangeText={(text) => onChange({ text }, 'text')}
      />
      <View style={styles.type}>
        <PixelField
          label={t('layouts.zone.size')}
          value={zone.font_size}
          {...FONT_SIZES}
          onChange={(font_size) => onChange({ font_size }, 'font_size')}
        />
        <View style={styles.toggles}>
          <View role="radiogroup" aria-label={t('layouts.zone.align')} style={styles.group}>
            {(['left', 'center', 'right'] as const).map((align) => (
              <Toggle
                key={align}
                role="radio"
                icon={`format-align-${align}`}
                label={t(`layouts.zone.${align}`)}
                checked={zone.align === align}
                onPress={() => onChange({ align })}
              />
            ))}
          </View>
          <Toggle
            role="checkbox"
            icon="format-bold"
            label={t('layouts.zone.bold')}
            checked={zone.bold}
            onPress={() => onChange({ bold: !zone.bold })}
          />
        </View>
      </View>
      <ColourField
        label={t('layouts.zone.colour')}
        value={zone.color}
        onChange={(color) => onChange({ color })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  type: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  toggles: { flexDirection: 'row', gap: space.sm, marginTop: space.md },
  group: { flexDirection: 'row' },
});
