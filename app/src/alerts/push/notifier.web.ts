// Notifications in a browser, which offers them only to pages served over HTTPS. They go through
// the service worker, as a phone's browser shows no others.
import type { Push } from '@signage/core/alerts/api';
import type { Notifier } from './PushGateway';

const STATES = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;
const workers = 'Notification' in window ? navigator.serviceWorker : undefined;

export const notifier: Notifier = {
  permission: async () => (workers ? STATES[Notification.permission] : 'unavailable'),
  askPermission: () => Notification.requestPermission(),
  async show(push) {
    // A page in view shows a toast instead.
    if (!document.hidden) return;
    const worker = await workers?.getRegistration();
    await worker?.showNotification(push.title, { body: push.body, data: push });
  },
  async clear() {
    const worker = await workers?.getRegistration();
    for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
  },
  onTap(handler) {
    const take = ({ data }: MessageEvent<Push>): void => handler(data);
    workers?.addEventListener('message', take);
    return () => workers?.removeEventListener('message', take);
  },
};
