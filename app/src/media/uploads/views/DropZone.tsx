// Files are dropped only in a browser.
import type { ReactElement } from 'react';

export type DropZoneProps = { folder_id: string | null; folderName: string };

export function DropZone(_props: DropZoneProps): ReactElement | null {
  return null;
}
