// The designer: the canvas and its tools stay in view, above a panel about whatever is selected.
import type { LayoutDetail } from '@signage/core/layouts/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardShown } from '../apps/useKeyboardShown';
import { Button } from '../components/Button';
import { EditButton } from '../components/EditControls';
import { FormError } from '../components/forms/FormError';
import { IconAction } from '../components/IconAction';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import type { Loadable } from '../services/api/hooks';
import { t } from '../services/i18n';
import { space } from '../theme';
import { TouchCanvas } from './canvas/TouchCanvas';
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
  const saving = useSaving(deleted ? undefined : layout, draft);
  const suggester = useSuggestions();
  const cards = useCards(design, [...(layout?.cards ?? []), ...(suggester.answer?.cards ?? [])]);
  const [previewing, setPreviewing] = useState(false);
  const zone = selected === null ? undefined : design.zones[selected];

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
          {layout && !deleted && (
            <IconAction
              icon="dots-vertical"
              label={t('common.action.more')}
              onPress={saving.showMenu}
            />
          )}
        </>
      }
      toolbar={
        <>
          <TouchCanvas draft={draft} cards={cards} maxHeight={height * (typing ? 0.14 : 0.33)} />
          {!typing && <Tools draft={draft} onSuggest={openSuggestions} />}
        </>
      }
      footer={
        !typing && (
          <>
            {deleted && <Notice tone="warning" text={t('layouts.deleted')} />}
            <FormError message={saving.error} />
            <View style={styles.buttons}>
              <Button
                mode="outlined"
                icon="play-outline"
                label={t('layouts.preview')}
                onPress={() => setPreviewing(true)}
              />
              <EditButton
                label={t('common.action.save')}
                disabled={!draft.dirty && !deleted}
                loading={saving.busy}
                onPress={saving.submit}
                style={styles.save}
              />
            </View>
          </>
        )
      }>
      <ScrollBody key={selected ?? String(suggester.isOpen)}>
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
      {previewing && <PreviewSheet design={design} onClose={() => setPreviewing(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
