// The designer: the canvas and its tools stay in view, above a panel about whatever is selected.
import type { LayoutDetail } from '@signage/core/layouts/api';
import { orientationOf } from '@signage/core/layouts/zones';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardShown } from '../apps/useKeyboardShown';
import { IconAction } from '../components/IconAction';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { AddToPlaylistSheet } from '../media/organise/AddToPlaylistSheet';
import { ScreensSheet } from '../playlists/editor/ScreensSheet';
import type { Loadable } from '../services/api/hooks';
import { t } from '../services/i18n';
import { TouchCanvas } from './canvas/TouchCanvas';
import { DesignerFooter } from './DesignerFooter';
import { useCards } from './draft/useCards';
import { useDraft } from './draft/useDraft';
import { useSaving } from './draft/useSaving';
import { CanvasPanel } from './panels/CanvasPanel';
import { Tools } from './panels/Tools';
import { ZonePanel } from './panels/ZonePanel';
import { PreviewSheet } from './PreviewSheet';
import { SuggestionStatus } from './suggestions/SuggestionStatus';
import { SuggestPanel } from './suggestions/SuggestPanel';
import { useSuggestions } from './suggestions/useSuggestions';
import { summaryOf } from './words';

type Props = { layout?: LayoutDetail; query?: Loadable; deleted?: boolean };

export function Designer({ layout, query, deleted = false }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const typing = useKeyboardShown();
  const draft = useDraft(layout);
  const { design, selected } = draft;
  const saved = deleted ? undefined : layout;
  const saving = useSaving(saved, draft);
  const suggester = useSuggestions();
  const cards = useCards(design, [...(layout?.cards ?? []), ...(suggester.answer?.cards ?? [])]);
  // Kept here and not in the footer, which leaves when a sheet's search brings up the keyboard.
  const [sheet, setSheet] = useState<'preview' | 'screens' | 'playlist'>();
  const [delivering, setDelivering] = useState(false);
  const close = (): void => setSheet(undefined);
  const shape = orientationOf(design);
  const zone = selected === null ? undefined : design.zones[selected];

  // On a short phone a landscape canvas gives way, so that the panel still shows a whole field.
  const canvasHeight = height * (height < 640 && shape === 'landscape' ? 0.21 : 0.33);

  const openSuggestions = (): void => {
    draft.select(null);
    suggester.open();
  };

  return (
    <Page
      title={design.name || t('layouts.new')}
      subtitle={draft.dirty ? t('layouts.unsaved') : summaryOf(design)}
      query={deleted ? undefined : query}
      actions={
        <>
          <IconAction
            icon="undo"
            label={t('common.action.undo')}
            disabled={!draft.canUndo}
            onPress={draft.undo}
          />
          <IconAction
            icon="redo"
            label={t('layouts.redo')}
            disabled={!draft.canRedo}
            onPress={draft.redo}
          />
          {saved && (
            <IconAction
              icon="dots-vertical"
              label={t('common.action.more')}
              onPress={() => saving.showMenu(() => setSheet('playlist'))}
            />
          )}
        </>
      }
      toolbar={
        <>
          <TouchCanvas
            draft={draft}
            cards={cards}
            maxHeight={typing ? height * 0.14 : canvasHeight}
          />
          {!typing && <Tools draft={draft} onSuggest={openSuggestions} />}
        </>
      }
      footer={
        !typing && (
          <DesignerFooter
            id={saved?.id}
            {...{ draft, saving, deleted, delivering }}
            onDismissDelivery={() => setDelivering(false)}
            onOpen={setSheet}
          />
        )
      }>
      {/* Each panel, and each new set of drafts, is shown from its top. */}
      <ScrollBody key={selected ?? (suggester.isOpen ? String(suggester.state === 'ready') : '')}>
        {zone ? (
          <>
            <SuggestionStatus suggester={suggester} onShow={openSuggestions} />
            <ZonePanel draft={draft} zone={zone} cards={cards} />
          </>
        ) : suggester.isOpen ? (
          <SuggestPanel suggester={suggester} draft={draft} />
        ) : (
          <CanvasPanel draft={draft} cards={cards} />
        )}
      </ScrollBody>
      {sheet === 'preview' && <PreviewSheet design={design} onClose={close} />}
      {sheet === 'playlist' && saved && (
        <AddToPlaylistSheet type="layout" of={[saved]} onClose={close} />
      )}
      {sheet === 'screens' && saved && (
        <ScreensSheet
          content={{ type: 'layout', id: saved.id }}
          renderWarning={(shapes) =>
            Object.keys(shapes).some((other) => other !== shape) && (
              <Notice tone="warning" icon="screen-rotation" text={t(`layouts.bars.${shape}`)} />
            )
          }
          onAssigned={() => setDelivering(true)}
          onClose={close}
        />
      )}
    </Page>
  );
}
