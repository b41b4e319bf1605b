// Holds picked files until they are uploaded. Pickers leave them in the cache, which the system may empty.
import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile, Upload } from '../upload';

// Found by id each time, since iOS moves an app's folders when it updates the app.
const folder = (): Directory => new Directory(Paths.document, 'uploads');

export function keptFile({ id, mime }: Upload): File {
  // The system's video reader goes by the extension.
  return new File(folder(), `${id}.${mime.split('/')[1]}`);
}

/** Android's photo picker hands over the user's own file when it cannot tell its type. */
const isCopy = (uri: string): boolean => uri.startsWith('file:');

export async function keepFile(upload: Upload, { uri }: PickedFile): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  const picked = new File(uri);
  await (isCopy(uri) ? picked.move(keptFile(upload)) : picked.copy(keptFile(upload)));
}

/** Frees the picker's copy of a file that will not be sent. */
export function discardPicked({ uri }: Pick<PickedFile, 'uri'>): void {
  const picked = new File(uri);
  if (isCopy(uri) && picked.exists) picked.delete();
}

/** An address to draw it from, or undefined if the file is gone. */
export async function keptFileUri(upload: Upload): Promise<string | undefined> {
  const file = keptFile(upload);
  return file.exists && file.size === upload.bytes ? file.uri : undefined;
}

export function releaseFile(upload: Upload): void {
  const file = upload.kind && keptFile(upload);
  if (file?.exists) file.delete();
}
