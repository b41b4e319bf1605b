// What can be done to the selected rows.
import type { ReactElement } from 'react';
import { SelectionBar } from '../../components/lists/SelectionBar';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { duplicateItems, setItems } from '../draft/edits';
import type { Editor } from '../editor/useEditor';
import { askDuration, moveActions, remove } from './itemActions';

const LOOKS = [
  { word: 'fit', icon: 'fit-to-screen-outline', settings: { fit: 'fit' } },
  { word: 'fill', icon: 'crop', settings: { fit: 'fill' } },
  { word: 'soundOn', icon: 'volume-high', settings: { sound: true } },
  { word: 'soundOff', icon: 'volume-off', settings: { sound: false } },
] as const;

type Props = {
  editor: Editor;
  selected: string[];
  onSelect: (ids: string[] | undefined) => void;
  onMoved: (index: number) => void;
};

export function ItemSelectionBar({ editor, selected, onSelect, onMoved }: Props): ReactElement {
  const all = editor.design.items.map(({ id }) => id);
  const ids = all.filter((id) => selected.includes(id));
  const finish = (): void => onSelect(undefined);
  const moves = moveActions(editor, ids, (index) => {
    finish();
    onMoved(index);
  });
  const looks = LOOKS.map(({ word, icon, settings }) => ({
    label: t(`playlists.item.${word}`),
    icon,
    onPress: () => editor.edit(setItems(ids, settings)) && finish(),
  }));
  const selectAll = {
    label: t('playlists.select.all', { count: all.length }),
    onPress: () => onSelect(all),
  };

  return (
    <SelectionBar
      count={ids.length}
      onClear={finish}
      extend={ids.length < all.length ? selectAll : undefined}
      actions={[
        {
          label: t('playlists.item.duration'),
          icon: 'timer-outline',
          onPress: async () => (await askDuration(editor, ids)) && finish(),
        },
        {
          label: t('playlists.select.look'),
          icon: 'tune-variant',
          onPress: () => showActions(t('playlists.select.look'), looks),
        },
        {
          label: t('playlists.move.title'),
          icon: 'swap-vertical',
          onPress: () => showActions(t('playlists.move.title'), Object.values(moves)),
        },
        {
          label: t('common.action.duplicate'),
          icon: 'content-copy',
          onPress: () => editor.edit(duplicateItems(ids)) && finish(),
        },
        {
          label: t('common.action.remove'),
          icon: 'playlist-remove',
          onPress: () => {
            remove(editor, ids);
            finish();
          },
        },
      ]}
    />
  );
}
