// The file or app that a zone shows, and how a picture fits it.
import type { ContentCard } from '@signage/core/content/api';
import type { Zone } from '@signage/core/layouts/zones';
import { useState, type ReactElement } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { ChoiceChips } from '../../schedules/fields/ChoiceChips';
import { t } from '../../services/i18n';
import type { Draft } from '../draft/useDraft';
import { cardIn } from '../words';
import { FillingPicker } from './FillingPicker';

type Props = {
  type: 'media' | 'app';
  zone: Zone;
  cards: ContentCard[];
  onChange: Draft['changeZone'];
};

export function ContentFields({ type, zone, cards, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const card = cardIn(cards, zone);
  return (
    <>
      <ChoiceField
        label={t(`layouts.type.${type}`)}
        value={card?.name}
        hint={card && !card.ready ? t('layouts.zone.notReady') : undefined}
        onPress={() => setPicking(true)}
      />
      {type === 'media' && (
        <ChoiceChips
          label={t('layouts.zone.fitting')}
          choices={['fill', 'fit'] as const}
          nameOf={(fit) => t(`layouts.zone.${fit}`)}
          value={zone.fit}
          onChange={(fit) => onChange({ fit })}
        />
      )}
      {picking && (
        <FillingPicker
          type={type}
          onPick={({ ref_id }) => onChange({ ref_id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
