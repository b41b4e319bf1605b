// A gateway with a fixed token, whose pushes come from `emit`. The socket's is built on it.
import type { Push } from '@signage/core/alerts/api';
import type { PushGateway } from './PushGateway';

export const LOCAL_TOKEN = 'local-push-token';

export function createLocalGateway(): PushGateway & { emit: (push: Push) => void } {
  const handlers = new Set<(push: Push) => void>();
  let registered = false;
  return {
    async register() {
      registered = true;
      return LOCAL_TOKEN;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async unregister() {
      registered = false;
    },
    emit(push) {
      if (registered) for (const handler of handlers) handler(push);
    },
  };
}
