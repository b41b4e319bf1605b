// Has the browser keep the app's code, which it does only for a page served over HTTPS.
import { BASE_PATH } from '../navigation/incomingLink';

export function keepOffline(): void {
  if (__DEV__) return;
  // If it fails, the app still works online, and the next start tries again.
  const register = (): void =>
    void navigator.serviceWorker?.register(`${BASE_PATH}/sw.js`).catch(() => undefined);
  window.addEventListener('load', register);
}
