// The cells of the grid, in order: folders two to a row, then files three to a row.
import type { Asset, Folder } from '@signage/core/media/asset';
import type { Upload } from '../uploads/upload';

export type Cell = { id: string } & (
  | { type: 'folder'; folder: Folder }
  /** Ends a row that holds one folder. */
  | { type: 'gap' }
  | { type: 'file'; asset?: Asset; upload?: Upload }
);

export const COLUMNS = 6;
export const spanOf = ({ type }: Cell): number => (type === 'file' ? 2 : 3);

/** A picked file has its cell at once, in the place where its asset will be among the newest. */
export function cellsOf(folders: Folder[], uploads: Upload[], assets: Asset[]): Cell[] {
  const listed = new Set(assets.map(({ id }) => id));
  const arriving = uploads.filter(
    ({ replaces, state, asset_id = '' }) =>
      !replaces && state !== 'refused' && state !== 'duplicate' && !listed.has(asset_id),
  );
  return [
    ...folders.map((folder): Cell => ({ type: 'folder', id: folder.id, folder })),
    ...(folders.length % 2 ? [{ type: 'gap', id: 'gap' } as const] : []),
    ...arriving.reverse().map((upload): Cell => ({ type: 'file', id: upload.id, upload })),
    ...assets.map((asset): Cell => ({ type: 'file', id: asset.id, asset })),
  ];
}
