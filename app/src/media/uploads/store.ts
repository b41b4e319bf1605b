// The files that this device is uploading for the current account. Every change is also stored.
import { create } from 'zustand';
import { releaseFile } from './device/keptFiles';
import { eraseUpload, storeUpload } from './storedUploads';
import type { Upload } from './upload';

type Queue = {
  /** In the order picked. */
  uploads: Upload[];
  /** What has left the queue as ready since it was last idle, for "4 of 12". */
  done: { count: number; bytes: number };
};

export const NONE_DONE = { count: 0, bytes: 0 };
export const useUploads = create<Queue>(() => ({ uploads: [], done: NONE_DONE }));

/** From 0 to 1, by upload. It changes many times a second, so it is kept apart and not stored. */
export const useProgress = create<Record<string, number>>(() => ({}));
/** Addresses of local thumbnails, by upload. */
export const usePreviews = create<Record<string, string>>(() => ({}));

/** How many pickers have yet to hand over their files. */
export const usePicking = create<number>(() => 0);

export function findUpload(id: string): Upload | undefined {
  return useUploads.getState().uploads.find((upload) => upload.id === id);
}

export function uploadOf(assetId: string, { uploads } = useUploads.getState()): Upload | undefined {
  return uploads.find((upload) => upload.asset_id === assetId);
}

export function useUploadOf(assetId: string): Upload | undefined {
  return useUploads((queue) => uploadOf(assetId, queue));
}

export function addUploads(added: Upload[]): void {
  added.forEach(storeUpload);
  useUploads.setState(({ uploads }) => ({ uploads: [...uploads, ...added] }));
}

/** Does nothing once the upload has left the queue. */
export function changeUpload(id: string, change: Partial<Upload>): void {
  const before = findUpload(id);
  if (!before) return;
  const after = { ...before, ...change };
  storeUpload(after);
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload === before ? after : upload)),
  }));
}

export function dropUpload(id: string, outcome?: 'ready'): void {
  const upload = findUpload(id);
  if (!upload) return;
  useUploads.setState(({ uploads, done }) => ({
    uploads: uploads.filter((other) => other !== upload),
    done: outcome ? { count: done.count + 1, bytes: done.bytes + upload.bytes } : done,
  }));
  useProgress.setState(({ [id]: _dropped, ...rest }) => rest, true);
  usePreviews.setState(({ [id]: _dropped, ...rest }) => rest, true);
  eraseUpload(upload);
  releaseFile(upload);
}
