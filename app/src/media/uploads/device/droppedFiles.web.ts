// The files and folders of a drop.
import type { PickedFile } from '../upload';

export type Dropped = { files: PickedFile[]; folders: (Dropped & { name: string })[] };

/** What file managers leave in folders. */
const CLUTTER = /^(\.|__macosx$|thumbs\.db$|desktop\.ini$)/i;

async function entriesIn(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  // A reader gives a hundred at a time.
  for (;;) {
    const more = await new Promise<FileSystemEntry[]>((give, fail) =>
      reader.readEntries(give, fail),
    );
    if (more.length === 0) break;
    entries.push(...more);
  }
  return entries
    .filter(({ name }) => !CLUTTER.test(name))
    .sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));
}

async function read(things: (File | FileSystemEntry)[]): Promise<Dropped> {
  const dropped: Dropped = { files: [], folders: [] };
  for (const thing of things) {
    if (thing instanceof File || thing.isFile) {
      const blob =
        thing instanceof File
          ? thing
          : await new Promise<File>((give, fail) =>
              (thing as FileSystemFileEntry).file(give, fail),
            );
      const { name, type: mime, size: bytes } = blob;
      dropped.files.push({ name, mime, bytes, uri: URL.createObjectURL(blob), blob });
    } else {
      const inside = await read(await entriesIn(thing as FileSystemDirectoryEntry));
      dropped.folders.push({ ...inside, name: thing.name });
    }
  }
  return dropped;
}

/** Call it during the event, since items cannot be opened later. */
export function droppedFiles({ items }: DataTransfer): Promise<Dropped> {
  return read(
    Array.from(items).flatMap((item): File | FileSystemEntry | [] => {
      const entry = item.webkitGetAsEntry();
      return entry?.isDirectory ? entry : (item.getAsFile() ?? []);
    }),
  );
}
