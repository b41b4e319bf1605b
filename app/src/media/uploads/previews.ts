// Gives an upload its thumbnail from the local file, before the server has seen a byte.
import { frameOf } from '../posters/posters';
import { keptFileUri } from './device/keptFiles';
import { findUpload, usePreviews } from './store';
import type { Upload } from './upload';

export async function drawPreview(upload: Upload): Promise<void> {
  if (upload.kind !== 'image' && upload.kind !== 'video') return;
  let uri = await keptFileUri(upload);
  if (uri && upload.kind === 'video') {
    const frame = await frameOf(uri);
    uri = frame && `data:image/jpeg;base64,${frame}`;
  }
  if (uri && findUpload(upload.id)) usePreviews.setState({ [upload.id]: uri });
}
