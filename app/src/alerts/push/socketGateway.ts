// Pushes with no vendor: they come over the app's socket and show as local notifications.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../../services/newId';
import { onMessage } from '../../services/realtime/messages';
import { createLocalGateway } from './localGateway';
import { notifier } from './notifier';
import type { PushGateway } from './PushGateway';

const TOKEN_KEY = 'push-token';

async function installationToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? newId();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

export function createSocketGateway(): PushGateway {
  const local = createLocalGateway();
  let stop: (() => void) | undefined;
  return {
    onReceive: local.onReceive,
    async register() {
      stop ??= onMessage('push', (push) => {
        local.emit(push);
        // If the system will not show it, the Alerts list still has it.
        notifier.show(push).catch(() => undefined);
      });
      await local.register();
      return installationToken();
    },
    async unregister() {
      stop?.();
      stop = undefined;
      await local.unregister();
    },
  };
}
