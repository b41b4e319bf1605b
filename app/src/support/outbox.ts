// Messages to support, stored before they are sent and until the server has them. Each has a key
// of its own under its account, so browser windows never overwrite each other, and its id makes a
// second sending harmless.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { supportRoutes } from '@signage/core/support/api';
import { create } from 'zustand';
import { ApiError, messageOf } from '../services/api/ApiError';
import { refreshResources } from '../services/api/cache';
import { call } from '../services/api/client';
import { useConnection } from '../services/connection';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';
import { newId } from '../services/newId';
import { accountKey } from '../services/session';

export type Draft = { message: string; screen_id: string | null; screen_name: string | null };
export type Waiting = Draft & { id: string; account: string; created_at: string };

type Outbox = {
  /** The signed-in account's, oldest first. */
  waiting: Waiting[];
  /** Why the last try failed, by id. */
  failures: Record<string, string>;
};

export const useOutbox = create<Outbox>(() => ({ waiting: [], failures: {} }));

const PREFIX = 'ticket:';
const keyOf = ({ account, created_at, id }: Waiting): string =>
  `${PREFIX}${account}:${created_at}:${id}`;

async function keysUnder(owner: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(`${PREFIX}${owner}:`)).sort();
}

async function load(): Promise<Waiting[]> {
  const account = accountKey();
  const rows = account ? await AsyncStorage.multiGet(await keysUnder(account)) : [];
  if (account !== accountKey()) return [];
  const waiting = rows.flatMap(([, json]) => (json ? [JSON.parse(json) as Waiting] : []));
  useOutbox.setState({ waiting });
  return waiting;
}

async function deliver(waiting: Waiting): Promise<void> {
  const { id, account, message, screen_id } = waiting;
  if (account !== accountKey()) return;
  try {
    await call(supportRoutes.create, { body: { message, screen_id, client_id: id } });
  } catch (error) {
    // Its screen was deleted meanwhile. The message still matters.
    if (screen_id && error instanceof ApiError && error.code === 'not_found')
      return deliver({ ...waiting, screen_id: null });
    useOutbox.setState(({ failures }) => ({ failures: { ...failures, [id]: messageOf(error) } }));
    return;
  }
  await AsyncStorage.removeItem(keyOf(waiting));
  if (account === accountKey()) toast.success(t('support.sent'));
  // It stays on show until its ticket is.
  void refreshResources('tickets').then(load);
}

async function deliverAll(): Promise<void> {
  for (const waiting of await load()) {
    // It may have been withdrawn while an earlier one was being sent.
    const stored = await AsyncStorage.getItem(keyOf(waiting));
    if (stored && useConnection.getState().online) await deliver(waiting);
  }
}

let turn = Promise.resolve();

/** Tries whatever is waiting, after any round that is under way. */
export function flushOutbox(): Promise<void> {
  return (turn = turn.then(deliverAll, deliverAll));
}

/** Resolves once the message is safely stored. Throws if it could not be. */
export async function queueMessage(draft: Draft): Promise<void> {
  const account = accountKey();
  if (!account) throw new Error('queueMessage was called outside the signed-in app');
  const waiting = { ...draft, id: newId(), account, created_at: new Date().toISOString() };
  await AsyncStorage.setItem(keyOf(waiting), JSON.stringify(waiting));
  await load();
  if (!useConnection.getState().online) toast.info(t('support.waiting.offline'));
  void flushOutbox();
}

export async function withdrawMessage(waiting: Waiting): Promise<void> {
  await AsyncStorage.removeItem(keyOf(waiting));
  await load();
}

/** In every organisation, once the user's account is deleted. */
export async function eraseMessagesOf(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(userId));
}
