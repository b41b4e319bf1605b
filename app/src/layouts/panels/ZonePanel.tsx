// The selected zone: what it shows, how it looks, and where it is in numbers.
import type { ContentCard } from '@signage/core/content/api';
import { MIN_ZONE_SIDE, type Zone } from '@signage/core/layouts/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import type { Draft } from '../draft/useDraft';
import { ColourField } from './ColourField';
import { ContentFields } from './ContentFields';
import { PixelField } from './PixelField';
import { TextFields } from './TextFields';
import { ZoneActions } from './ZoneActions';

type Props = { draft: Draft; zone: Zone; cards: ContentCard[] };

export function ZonePanel({ draft, zone, cards }: Props): ReactElement {
  const { width, height } = draft.design;
  const ranges = {
    x: { min: 0, max: width - zone.w },
    y: { min: 0, max: height - zone.h },
    w: { min: MIN_ZONE_SIDE, max: width - zone.x },
    h: { min: MIN_ZONE_SIDE, max: height - zone.y },
  };
  return (
    <>
      <ZoneActions draft={draft} zone={zone} />
      {zone.type === 'text' ? (
        <TextFields zone={zone} onChange={draft.changeZone} />
      ) : (
        <ContentFields type={zone.type} zone={zone} cards={cards} onChange={draft.changeZone} />
      )}
      <View style={styles.numbers}>
        {(['x', 'y', 'w', 'h'] as const).map((field) => (
          <PixelField
            key={field}
            label={t(`layouts.zone.${field}`)}
            value={zone[field]}
            {...ranges[field]}
            onChange={(value) => draft.changeZone({ [field]: value }, field)}
          />
        ))}
      </View>
      <ColourField
        label={t('layouts.zone.background')}
        value={zone.background}
        onChange={(background) => draft.changeZone({ background })}
        onClear={() => draft.changeZone({ background: null })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
