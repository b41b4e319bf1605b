/// <reference types="vite/client" />
// Loads an app's view on demand. Vite finds the folders, so a new app needs no entry here.
import type { AppView } from './contract';

export type AnyAppView = AppView<Record<string, unknown>, unknown>;

const views = import.meta.glob<AnyAppView>('./*/View.tsx', { import: 'default' });

/** Rejects for a key that this build does not know, or when its code cannot be fetched. */
export async function loadView(key: string): Promise<AnyAppView> {
  const load = views[`./${key}/View.tsx`];
  if (!load) throw new Error(`There is no app called ${key}`);
  return load();
}
