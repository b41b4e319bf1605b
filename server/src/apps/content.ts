// App instances as programmes and previews hold them.
import { findSource } from '@signage/content-apps/sources';
import type { AppDraft } from '@signage/core/apps/api';
import type { AppContent, AppData } from '@signage/core/content/programme';
import type { Services } from '../platform/services';
import { checkDraft, withoutAddresses } from './config';
import { load, TRIALS } from './load';
import { savedDataJson } from './savedData';
import type { AppInstanceRow } from './tables';

const DRAFT_ID = '00000000-0000-4000-8000-000000000000';

export function appContent(
  instance: Pick<AppInstanceRow, 'id' | 'name' | 'app_key' | 'config' | 'revision'>,
): AppContent {
  const { id, name, app_key, revision } = instance;
  // With `revision`, a change of address alone still changes the programme, and screens refetch.
  const config = { ...withoutAddresses(instance), revision };
  return {
    kind: 'app',
    id,
    name,
    app_key,
    config,
    refresh_s: findSource(app_key)?.refresh_s ?? null,
  };
}

export async function savedData(services: Services, orgId: string, id: string): Promise<AppData> {
  return JSON.parse(await savedDataJson(services, orgId, id));
}

/** Bad settings are a 400. A fault in the address, or a warning about it, is `data.error`. */
export async function previewDraft(
  services: Services,
  orgId: string,
  input: AppDraft,
): Promise<{ content: AppContent; data: AppData }> {
  const draft = checkDraft(input);
  const content = appContent({ ...draft, id: DRAFT_ID, name: draft.app_key, revision: 0 });
  const source = findSource(draft.app_key);
  if (!source) return { content, data: { data: null, fetched_at: null, error: null } };

  await services.limits.take(TRIALS, orgId);
  const loaded = await load(services, source, draft, true);
  const data =
    loaded.error === null
      ? { data: JSON.parse(loaded.data), fetched_at: loaded.fetched_at, error: loaded.warning }
      : { data: null, fetched_at: null, error: loaded.error };
  return { content, data };
}
