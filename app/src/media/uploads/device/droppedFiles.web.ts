// The files of a drop, with those inside any folders.
import type { PickedFile } from '../upload';

/** What file managers leave in folders. */
const CLUTTER = /^(\.|thumbs\.db$|desktop\.ini$)/i;

async function filesIn(entry: FileSystemEntry): Promise<File[]> {
  if (CLUTTER.test(entry.name)) return [];
  if (entry.isFile) {
    return [
      await new Promise<File>((give, fail) => (entry as FileSystemFileEntry).file(give, fail)),
    ];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const entries: FileSystemEntry[] = [];
  // A reader gives a hundred at a time.
  for (;;) {
    const more = await new Promise<FileSystemEntry[]>((give, fail) =>
      reader.readEntries(give, fail),
    );
    if (more.length === 0) break;
    entries.push(...more);
  }
  entries.sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));
  return (await Promise.all(entries.map(filesIn))).flat();
}

export async function droppedFiles({ items }: DataTransfer): Promise<PickedFile[]> {
  // Items can be read only during the event, so all are opened before anything is awaited.
  const opened = Array.from(items, async (item) => {
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory ? filesIn(entry) : (item.getAsFile() ?? []);
  });
  return (await Promise.all(opened)).flat().map((blob) => ({
    name: blob.name,
    mime: blob.type,
    bytes: blob.size,
    uri: URL.createObjectURL(blob),
    blob,
  }));
}
