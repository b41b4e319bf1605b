// Holds picked files in IndexedDB, so that a reload can carry on with them. They stay on disk.
import { createStore, del, get, set } from 'idb-keyval';
import type { PickedFile, Upload } from '../upload';

const stored = createStore('uploads', 'files');
const open = new Map<string, { blob: Blob; uri: string }>();

// A browser may refuse the room. The upload then runs all the same, until the page is closed.
const ignore = (): undefined => undefined;

export async function keepFile({ id }: Upload, { blob, uri }: PickedFile): Promise<void> {
  if (!blob) return;
  open.set(id, { blob, uri });
  set(id, blob, stored).catch(ignore);
}

export function discardPicked({ uri }: Pick<PickedFile, 'uri'>): void {
  URL.revokeObjectURL(uri);
}

export async function keptFileUri({ id }: Upload): Promise<string | undefined> {
  const blob = open.has(id) ? undefined : await get<Blob>(id, stored).catch(ignore);
  if (blob && !open.has(id)) open.set(id, { blob, uri: URL.createObjectURL(blob) });
  return open.get(id)?.uri;
}

/** For a file that `keptFileUri` has found. */
export function keptBlob({ id }: Upload): Blob {
  return open.get(id)?.blob as Blob;
}

export function releaseFile({ id }: Upload): void {
  URL.revokeObjectURL(open.get(id)?.uri ?? '');
  open.delete(id);
  del(id, stored).catch(ignore);
}
