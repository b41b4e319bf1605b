// How pushes reach this phone. A vendor's service would be one more version of this.
import type { Push } from '@signage/core/alerts/api';
import type { PermissionState } from '../../components/lists/PermissionRow';

export type PushGateway = {
  register: () => Promise<string>;
  /** Returns a function that stops listening. */
  onReceive: (handler: (push: Push) => void) => () => void;
  unregister: () => Promise<void>;
};

/** The system's own notifications, on a phone or in a browser. */
export type Notifier = {
  permission: () => Promise<PermissionState>;
  askPermission: () => Promise<unknown>;
  show: (push: Push) => Promise<void>;
  /** Takes away those still on show. */
  clear: () => Promise<void>;
  /** Sets what a tap on a notification does. Returns a function that withdraws it. */
  onTap: (handler: (push: Push) => void) => () => void;
};
