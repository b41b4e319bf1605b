// tus on a phone. `File.slice()` and tus-js-client both read the whole file, so each chunk is
// copied to a file of its own, which the system then streams.
import { File, FileMode, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { accessToken } from '../../../services/api/client';
import { serverUrl } from '../../../services/server';
import type { Sending, Upload } from '../upload';
import { keptFile } from './keptFiles';
import { tusError } from './tusError';

/** Gives the length of the chunk. */
function copyChunk(source: File, offset: number, length: number, target: File): number {
  const handle = source.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    const bytes = handle.readBytes(length);
    target.create({ overwrite: true });
    target.write(bytes);
    return bytes.length;
  } finally {
    handle.close();
  }
}

export async function sendFile(upload: Upload, sending: Sending): Promise<void> {
  const { url, chunkBytes, signal, onProgress } = sending;
  const chunk = new File(Paths.cache, `${upload.id}.chunk`);
  // A phone that locks suspends the app, and the upload with it. Android refuses with no window.
  activateKeepAwakeAsync(upload.id).catch(() => undefined);
  try {
    for (let offset = sending.offset; offset < upload.bytes;) {
      const start = offset;
      offset += copyChunk(keptFile(upload), start, chunkBytes, chunk);
      const { status, body, headers } = await chunk
        .upload(serverUrl(url), {
          httpMethod: 'PATCH',
          headers: {
            Authorization: `Bearer ${accessToken()}`,
            'Content-Type': 'application/offset+octet-stream',
            'Tus-Resumable': '1.0.0',
            'Upload-Offset': String(start),
          },
          // A background task would outlive the app, and go on reading a chunk that is rewritten.
          sessionType: 'foreground',
          signal,
          onProgress: ({ bytesSent }) => onProgress(start + bytesSent),
        })
        .catch(() => ({ status: 0, body: '', headers: {} }));
      // iOS keeps the case of a header's name, and Android lowers it.
      const reached = Object.entries(headers).find(([name]) => /^upload-offset$/i.test(name))?.[1];
      if (status !== 204 || Number(reached) !== offset) throw tusError(status, body);
    }
  } finally {
    deactivateKeepAwake(upload.id).catch(() => undefined);
    if (chunk.exists) chunk.delete();
  }
}
