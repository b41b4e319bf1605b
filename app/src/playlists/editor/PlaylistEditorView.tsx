// One playlist: its items in order, and everything that can be done to them.
import { MAX_ITEMS } from '@signage/core/playlists/items';
import { useRef, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { ItemPicker } from '../../content/ItemPicker';
import { summarisePlaylist } from '../../content/words';
import type { ViewProps } from '../../navigation/views';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { loopSeconds } from '../draft/design';
import { addItems } from '../draft/edits';
import { ItemRows, type RowsHandle } from '../items/ItemRows';
import { ItemSelectionBar } from '../items/ItemSelectionBar';
import { ItemSheet } from '../items/ItemSheet';
import { PLAYLIST_ICON } from '../playlistActions';
import { EditorActions } from './EditorActions';
import { EditorFooter } from './EditorFooter';
import { EditorToolbar } from './EditorToolbar';
import { OrientationNotice } from './OrientationNotice';
import { PreviewSheet } from './PreviewSheet';
import { ScreensSheet } from './ScreensSheet';
import { StaleSheet } from './StaleSheet';
import { useEditor } from './useEditor';
import { useSave } from './useSave';

export function PlaylistEditorView({ route }: ViewProps<'PlaylistEditor'>): ReactElement {
  const editor = useEditor(route.params?.id);
  const { design, saved, draft, query } = editor;
  const { allowed, visible } = useEditGuard();
  const rows = useRef<RowsHandle>(null);
  const [sheet, setSheet] = useState<'add' | 'preview' | 'screens' | 'stale'>();
  const [openId, setOpenId] = useState<string>();
  const [selected, setSelected] = useState<string[]>();
  const [delivering, setDelivering] = useState(false);
  const close = (): void => setSheet(undefined);
  const reveal = (index: number): void => rows.current?.reveal(index);
  const saving = useSave(editor, {
    onSaved: () => setDelivering(true),
    onStale: () => setSheet('stale'),
    onFault: reveal,
  });

  if (!editor.loaded) {
    return (
      <Page title={t('playlists.playlist')} query={query}>
        {query ? <NotLoaded query={query} /> : <Spinner />}
      </Page>
    );
  }

  const count = design.items.length;
  const summary = summarisePlaylist(count, loopSeconds(design.items, editor.cards));
  // A narrow bar cuts the end off, and a draft must not pass for what screens play.
  const subtitle = draft
    ? [t('playlists.draft.unsaved'), summary]
    : [summary, saved && t('playlists.versions.number', { version: saved.version })];
  const footer = selected ? (
    <ItemSelectionBar editor={editor} selected={selected} onSelect={setSelected} onMoved={reveal} />
  ) : (
    <EditorFooter
      editor={editor}
      saving={saving}
      delivering={delivering}
      onDismissDelivery={() => setDelivering(false)}
      onAdd={() => setSheet('add')}
      onAssign={() => setSheet('screens')}
      onUploaded={() => reveal(Infinity)}
    />
  );
  return (
    <Page
      title={design.name || t('playlists.new')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      query={saved && query}
      actions={<EditorActions editor={editor} onSelect={() => setSelected([])} />}
      toolbar={
        <EditorToolbar
          editor={editor}
          onPreview={() => setSheet('preview')}
          onReview={() => setSheet('stale')}
        />
      }
      footer={visible && footer}>
      {count === 0 ? (
        <EmptyState
          icon={PLAYLIST_ICON}
          title={t('playlists.noItems')}
          hint={visible ? t('playlists.noItemsHint', { max: MAX_ITEMS }) : undefined}
        />
      ) : (
        <ItemRows
          ref={rows}
          editor={editor}
          editable={allowed}
          selected={selected}
          onSelect={setSelected}
          onOpen={setOpenId}
        />
      )}
      {sheet === 'add' && (
        <ItemPicker
          room={Math.max(0, MAX_ITEMS - count)}
          onClose={close}
          onAdd={(picked) => {
            if (!editor.edit(addItems(picked))) return;
            close();
            reveal(Infinity);
          }}
        />
      )}
      {sheet === 'preview' && <PreviewSheet editor={editor} onClose={close} />}
      {sheet === 'stale' && editor.stale && <StaleSheet editor={editor} onClose={close} />}
      {sheet === 'screens' && (
        <ScreensSheet
          content={{ type: 'playlist', id: editor.key }}
          renderWarning={(shapes) => <OrientationNotice editor={editor} screens={shapes} />}
          onAssigned={() => setDelivering(true)}
          onClose={close}
        />
      )}
      {openId && (
        <ItemSheet
          editor={editor}
          id={openId}
          onMoved={reveal}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Page>
  );
}
