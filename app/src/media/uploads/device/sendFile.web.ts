// tus in a browser, which streams each slice of the file from disk.
import { Upload as TusUpload, type DetailedError } from 'tus-js-client';
import { accessToken } from '../../../services/api/client';
import { serverUrl } from '../../../services/server';
import type { Sending, Upload } from '../upload';
import { keptBlob } from './keptFiles.web';
import { tusError } from './tusError';

export function sendFile(upload: Upload, sending: Sending): Promise<void> {
  const { url, chunkBytes, signal, onProgress } = sending;
  return new Promise((resolve, reject) => {
    const tus = new TusUpload(keptBlob(upload), {
      uploadUrl: serverUrl(url),
      chunkSize: chunkBytes,
      // The queue retries and remembers, in the same way on every platform.
      retryDelays: null,
      storeFingerprintForResuming: false,
      onBeforeRequest: (request) => request.setHeader('Authorization', `Bearer ${accessToken()}`),
      onProgress,
      onSuccess: () => resolve(),
      onError(error) {
        const answer = (error as DetailedError).originalResponse;
        reject(tusError(answer?.getStatus() ?? 0, answer?.getBody() ?? ''));
      },
    });
    signal.addEventListener('abort', () => {
      void tus.abort();
      reject(tusError(0, ''));
    });
    tus.start();
  });
}
