// The editor's app bar: undo, and the menu.
import type { ReactElement } from 'react';
import { EditIconAction } from '../../components/EditControls';
import { useNav } from '../../navigation/useNav';
import { showActions } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { undoEdit } from '../draft/draft';
import { setDraft } from '../draft/store';
import { playlistActions } from '../playlistActions';
import type { Editor } from './useEditor';

export function discardDraft({ key, draft }: Editor): void {
  setDraft(key, undefined);
  toast.info(t('playlists.draft.discarded'), {
    label: t('common.action.undo'),
    onPress: () => setDraft(key, draft),
  });
}

type Props = { editor: Editor; onSelect: () => void };

export function EditorActions({ editor, onSelect }: Props): ReactElement {
  const { key, saved, draft, design } = editor;
  const nav = useNav();
  const openMenu = (): void =>
    showActions(design.name || t('playlists.new'), [
      design.items.length > 0 && {
        label: t('playlists.select.start'),
        hint: t('playlists.select.hint'),
        icon: 'checkbox-multiple-marked-outline',
        onPress: onSelect,
      },
      draft !== undefined && {
        label: t('playlists.draft.discard'),
        icon: 'restore',
        onPress: () => discardDraft(editor),
      },
      ...(saved ? playlistActions(saved, nav, nav.goBack) : []),
    ]);
  return (
    <>
      <EditIconAction
        icon="undo"
        label={t('playlists.undo')}
        disabled={!draft?.past.length}
        onPress={() => draft && setDraft(key, undoEdit(draft))}
      />
      <EditIconAction
        icon="dots-vertical"
        label={t('common.action.more')}
        disabled={!saved && !draft}
        onPress={openMenu}
      />
    </>
  );
}
