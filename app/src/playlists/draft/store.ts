// The account's drafts. Each is stored as it changes, under a key of its own, so that it survives
// the app being killed and two windows do not overwrite each other's.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { accountKey } from '../../services/session';
import type { Draft } from './draft';

/** In place of an id, for the playlist that has not been saved yet. */
export const NEW_PLAYLIST = 'new';

type State = {
  /** Whose drafts have been loaded. */
  account: string | null;
  drafts: Record<string, Draft | undefined>;
};

export const useDrafts = create<State>(() => ({ account: null, drafts: {} }));

/** Like `useDrafts`, which always renders in one piece. This lets a dropped row render in slices. */
export function useDraftsInSlices(): State {
  const [state, setState] = useState(useDrafts.getState);
  useEffect(() => {
    setState(useDrafts.getState());
    return useDrafts.subscribe(setState);
  }, []);
  return state;
}

const prefixOf = (account: string | null): string => `playlist-draft:${account}:`;

export function draftOf(id: string): Draft | undefined {
  return useDrafts.getState().drafts[id];
}

export function setDraft(id: string, draft: Draft | undefined): void {
  const { account, drafts } = useDrafts.getState();
  useDrafts.setState({ drafts: { ...drafts, [id]: draft } });
  const key = prefixOf(account) + id;
  const stored = draft
    ? AsyncStorage.setItem(key, JSON.stringify({ base: draft.base, design: draft.design }))
    : AsyncStorage.removeItem(key);
  stored.catch(() => toast.error(t('playlists.draft.notKept')));
}

async function storedKeys(account: string | null): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(account)));
}

export async function loadDrafts(): Promise<void> {
  const account = accountKey();
  useDrafts.setState({ account: null, drafts: {} });
  const drafts: State['drafts'] = {};
  try {
    for (const [key, json] of await AsyncStorage.multiGet(await storedKeys(account)))
      if (json) drafts[key.slice(prefixOf(account).length)] = { ...JSON.parse(json), past: [] };
  } finally {
    if (account === accountKey()) useDrafts.setState({ account, drafts });
  }
}

export async function forgetDrafts(): Promise<void> {
  await AsyncStorage.multiRemove(await storedKeys(accountKey()));
}
