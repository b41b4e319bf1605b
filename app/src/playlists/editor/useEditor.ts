// What the editor shows: the draft if there is one, else the saved playlist.
import type { Orientation } from '@signage/core/api/fields';
import { playlistRoutes, type PlaylistDetail } from '@signage/core/playlists/api';
import { TOO_MANY_ITEMS } from '@signage/core/playlists/items';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { isGone } from '../../components/NotLoaded';
import { useApiQuery, type Loadable } from '../../services/api/hooks';
import { toast } from '../../services/feedback/toast';
import { accountKey } from '../../services/session';
import { useEditGuard } from '../../services/useEditGuard';
import { BLANK, designOf, type Cards, type Design } from '../draft/design';
import { advance, startDraft, type Base, type Draft } from '../draft/draft';
import type { Edit } from '../draft/edits';
import { draftOf, NEW_PLAYLIST, setDraft, useDraftsInSlices } from '../draft/store';
import { CARD_INPUTS, useCards } from '../useCards';

/** Besides playlists, what decides which screens play one. */
export const AUDIENCE_INPUTS = ['screens', 'schedule-rules', 'takeovers'];

export type Editor = {
  /** Where its draft is kept. */
  key: string;
  query: Loadable | undefined;
  /** False until there is something to show. */
  loaded: boolean;
  /** Undefined for a new playlist, and for one that has been deleted. */
  saved: (PlaylistDetail & { screens: Record<Orientation, number> }) | undefined;
  /** The newest version that is known. */
  latest: Base;
  draft: Draft | undefined;
  design: Design;
  /** Someone has saved since the draft was started. */
  stale: boolean;
  cards: Cards;
  /** Whether an item with no card is known to be deleted. */
  settled: boolean;
  /** Returns false, and says why, if the result would be too long. */
  edit: (edit: Edit, tag?: string) => boolean;
};

export function useEditor(id: string | undefined): Editor {
  const key = id ?? NEW_PLAYLIST;
  const query = useApiQuery(
    playlistRoutes.get,
    { params: { id: key } },
    { enabled: id !== undefined, alsoOn: [...CARD_INPUTS, ...AUDIENCE_INPUTS] },
  );
  const gone = isGone(query);
  const saved = gone ? undefined : query.data;
  const latest = useMemo(
    () => ({ version: saved?.version ?? 0, design: saved ? designOf(saved) : BLANK }),
    [saved],
  );
  const { account, drafts } = useDraftsInSlices();
  const draft = useEditGuard().visible ? drafts[key] : undefined;
  const design = draft?.design ?? latest.design;

  // An upload may report back long after the render that started it.
  const target = useRef({ key, latest, account });
  useEffect(() => void (target.current = { key, latest, account }));
  const edit = useCallback((change: Edit, tag?: string): boolean => {
    const now = target.current;
    if (now.account !== accountKey()) return false;
    const before = draftOf(now.key) ?? startDraft(now.latest);
    const after = change(before.design);
    if (after === before.design) toast.error(TOO_MANY_ITEMS);
    else setDraft(now.key, advance(before, after, tag));
    return after !== before.design;
  }, []);

  return {
    key,
    query: id ? query : undefined,
    loaded: account !== null && (!id || saved !== undefined || (gone && draft !== undefined)),
    saved,
    latest,
    draft,
    design,
    stale: draft !== undefined && draft.base.version < latest.version,
    ...useCards(design.items, saved?.cards),
    edit,
  };
}
