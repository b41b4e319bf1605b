// The playlist as it stands, saved or not, drawn by the player's renderer.
import type { Orientation } from '@signage/core/api/fields';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Hint } from '../../components/Hint';
import { Sheet } from '../../components/overlays/Sheet';
import { ScrollBody } from '../../components/ScrollBody';
import { ContentPreview } from '../../content/ContentPreview';
import { ChoiceChips } from '../../schedules/fields/ChoiceChips';
import { t } from '../../services/i18n';
import { faultOf, inputOf } from '../draft/design';
import { shapesIn } from '../draft/orientation';
import { OrientationNotice } from './OrientationNotice';
import type { Editor } from './useEditor';

type Props = { editor: Editor; onClose: () => void };

export function PreviewSheet({ editor, onClose }: Props): ReactElement {
  const { design, cards, saved } = editor;
  const [shape, setShape] = useState<Orientation>(shapesIn(saved?.screens)[0] ?? 'landscape');
  // A small phone keeps room for the warning under it.
  const { height } = useWindowDimensions();
  const items = design.items
    .filter((item) => cards.has(item.item_id) && faultOf(item) !== 'dates')
    .map(inputOf);
  return (
    <Sheet tall title={t('playlists.preview.title')} onClose={onClose}>
      <ScrollBody>
        <ChoiceChips
          label={t('playlists.preview.shape')}
          choices={['landscape', 'portrait'] as const}
          nameOf={(choice) => t(`playlists.preview.${choice}`)}
          value={shape}
          onChange={setShape}
        />
        <ContentPreview
          source={{ playlist: { transition: design.transition, items } }}
          orientation={shape}
          maxHeight={Math.min(360, height * 0.45)}
        />
        <OrientationNotice editor={editor} screens={{ [shape]: 1 }} />
        <Hint small>{t('playlists.preview.hint')}</Hint>
      </ScrollBody>
    </Sheet>
  );
}
