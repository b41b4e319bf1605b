// Notifications in a browser, which offers them only to pages served over HTTPS.
import type { Push } from '@signage/core/alerts/api';
import type { Notifier } from './PushGateway';

const STATES = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;
const offered = window.isSecureContext && 'Notification' in window;

let tapHandler: ((push: Push) => void) | undefined;

export const notifier: Notifier = {
  permission: async () => (offered ? STATES[Notification.permission] : 'unavailable'),
  askPermission: () => Notification.requestPermission(),
  async show(push) {
    // A page in view shows a toast instead.
    if (!offered || !document.hidden) return;
    new Notification(push.title, { body: push.body }).onclick = () => {
      window.focus();
      tapHandler?.(push);
    };
  },
  clear: async () => undefined,
  onTap(handler) {
    tapHandler = handler;
    return () => (tapHandler = undefined);
  },
};
