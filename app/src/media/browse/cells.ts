// The cells of the grid, in order: folders two to a row, then files three to a row. A wide window
// has one more of each.
import type { Asset, Folder } from '@signage/core/media/asset';
import type { Upload } from '../uploads/upload';

export type Cell = { id: string; span: number } & (
  | { type: 'folder'; folder: Folder }
  /** Ends the last row of folders. */
  | { type: 'gap' }
  | { type: 'file'; asset?: Asset; upload?: Upload }
);

export const COLUMNS = 12;

/** A picked file has its cell at once, in the place where its asset will be among the newest. */
export function cellsOf(
  folders: Folder[],
  uploads: Upload[],
  assets: Asset[],
  wide: boolean,
): Cell[] {
  const [folderSpan, span] = wide ? [4, 3] : [6, 4];
  const filled = (folders.length * folderSpan) % COLUMNS;
  const listed = new Set(assets.map(({ id }) => id));
  const arriving = uploads.filter(
    ({ replaces, state, asset_id = '' }) =>
      !replaces && state !== 'refused' && state !== 'duplicate' && !listed.has(asset_id),
  );
  return [
    ...folders.map((folder): Cell => ({ type: 'folder', id: folder.id, span: folderSpan, folder })),
    ...(filled ? [{ type: 'gap', id: 'gap', span: COLUMNS - filled } as const] : []),
    ...arriving.reverse().map((upload): Cell => ({ type: 'file', id: upload.id, span, upload })),
    ...assets.map((asset): Cell => ({ type: 'file', id: asset.id, span, asset })),
  ];
}
