// Saving a draft. Whatever goes wrong, the draft stays.
import { playlistRoutes, type Playlist } from '@signage/core/playlists/api';
import { useEffect, useRef, useState } from 'react';
import { useNav } from '../../navigation/useNav';
import { ApiError, messageOf } from '../../services/api/ApiError';
import { keyOf, queryClient, refreshResources } from '../../services/api/cache';
import { promptName } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { combine } from '../draft/changes';
import { designOf, faultOf, secondsOf, type Design } from '../draft/design';
import { rebase } from '../draft/draft';
import { shapesIn } from '../draft/orientation';
import { draftOf, setDraft } from '../draft/store';
import { createFrom, saveDesign } from './requests';
import type { Editor } from './useEditor';

type Events = {
  onSaved: () => void;
  onStale: () => void;
  /** With the place of an item that must be put right first. */
  onFault: (index: number) => void;
};

export type Saving = {
  start: () => void;
  busy: boolean;
  /** The name of a video whose length the save is waiting for. */
  awaited: string | undefined;
  error: string | undefined;
};

export function useSave(editor: Editor, { onSaved, onStale, onFault }: Events): Saving {
  const { key, saved, draft, design, cards, settled } = editor;
  const nav = useNav();
  const [busy, setBusy] = useState(false);
  // Both belong to one design, so any edit ends them.
  const [refusal, setRefusal] = useState<{ of: Design; message: string }>();
  const [waiting, setWaiting] = useState<Design>();

  const items = design.items.filter((item) => !settled || cards.has(item.item_id));
  const untimed = items.find((item) => secondsOf(item, cards.get(item.item_id)) === undefined);
  const sent = { ...design, items };

  function adopt(playlist: Playlist): void {
    const screens = saved?.screens ?? { landscape: 0, portrait: 0 };
    queryClient.setQueryData(keyOf(playlistRoutes.get, { params: { id: playlist.id } }), {
      ...playlist,
      cards: [...cards.values()],
      screens,
    });
    // What was edited while the request was on its way carries over, under the server's ids.
    const base = { version: playlist.version, design: designOf(playlist) };
    const ids = new Map(items.map(({ id }, index) => [id, playlist.items[index]?.id ?? id]));
    const withIds = (local: Design): Design => ({
      ...local,
      items: local.items.map((item) => ({ ...item, id: ids.get(item.id) ?? item.id })),
    });
    const since = draftOf(key)?.design ?? draft?.base.design ?? design;
    setDraft(key, undefined);
    setDraft(playlist.id, rebase(base, combine(withIds(design), withIds(since), base.design)));
    if (playlist.id !== key) nav.setParams({ id: playlist.id });
    // With screens, the editor says so above their progress, which a toast would cover.
    if (shapesIn(screens).length === 0)
      toast.success(t('playlists.save.done', { version: playlist.version }));
    onSaved();
  }

  async function send(): Promise<void> {
    if (!saved) {
      await promptName({
        title: t('playlists.save.name'),
        initial: design.name,
        onSubmit: async (name) => adopt(await createFrom({ ...sent, name })),
      });
      return;
    }
    setBusy(true);
    try {
      adopt(await saveDesign(saved, draft?.base.version ?? saved.version, sent));
    } catch (error) {
      if (error instanceof ApiError && error.code === 'stale_version') {
        await refreshResources('playlists');
        onStale();
      } else {
        setRefusal({ of: design, message: messageOf(error) });
        void refreshResources('playlists', 'content');
      }
    } finally {
      setBusy(false);
    }
  }

  function start(): void {
    const faulty = items.find(faultOf);
    const fault = faulty && faultOf(faulty);
    setRefusal(undefined);
    setWaiting(!fault && untimed ? design : undefined);
    if (fault) {
      const index = design.items.indexOf(faulty);
      setRefusal({ of: design, message: t(`playlists.save.${fault}`, { position: index + 1 }) });
      onFault(index);
    } else if (!untimed) void send();
  }

  const resume = useRef(start);
  useEffect(() => void (resume.current = start));
  const due = waiting === design && !untimed;
  useEffect(() => {
    if (due) resume.current();
  }, [due]);

  return {
    start,
    busy: busy || waiting === design,
    awaited: waiting === design && untimed ? cards.get(untimed.item_id)?.name : undefined,
    error: refusal?.of === design ? refusal.message : undefined,
  };
}
