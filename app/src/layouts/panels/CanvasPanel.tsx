// With no zone selected: the canvas's shape and colour, and its zones from front to back.
import type { ContentCard } from '@signage/core/content/api';
import { CANVASES, orientationOf } from '@signage/core/layouts/zones';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/lists/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { ChoiceChips } from '../../schedules/fields/ChoiceChips';
import { t } from '../../services/i18n';
import { onCanvas } from '../draft/edits';
import type { Draft } from '../draft/useDraft';
import { nameOfZone, ZONE_ICONS } from '../words';
import { ColourField } from './ColourField';

type Props = { draft: Draft; cards: ContentCard[] };

export function CanvasPanel({ draft, cards }: Props): ReactElement {
  const { design } = draft;
  const rows = design.zones.map((zone, index) => (
    <Row
      key={index}
      flush
      chevron
      icon={ZONE_ICONS[zone.type]}
      title={nameOfZone(zone, cards)}
      value={`${zone.w}×${zone.h}`}
      onPress={() => draft.select(index)}
    />
  ));
  return (
    <>
      <ChoiceChips
        label={t('layouts.canvas.shape')}
        choices={['landscape', 'portrait'] as const}
        nameOf={(shape) => t(`layouts.canvas.${shape}`)}
        value={orientationOf(design)}
        onChange={(shape) => draft.change(onCanvas(design, CANVASES[shape]))}
      />
      <ColourField
        label={t('layouts.canvas.colour')}
        value={design.background}
        onChange={(background) => draft.change({ ...design, background })}
      />
      <View>
        <SectionTitle title={t('layouts.zones')} />
        <Hint>{t(rows.length > 0 ? 'layouts.zonesHint' : 'layouts.noZones')}</Hint>
        {rows.reverse()}
      </View>
    </>
  );
}
