// Local notifications on a phone.
import type { Push } from '@signage/core/alerts/api';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../services/i18n';
import type { Notifier } from './PushGateway';

const CHANNEL = 'alerts';

async function setUp(): Promise<typeof ExpoNotifications> {
  // Loaded late, and allowed to fail: it throws on import in Android's Expo Go.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const system = require('expo-notifications') as typeof ExpoNotifications;
  system.setNotificationHandler({
    // While the app is open it shows a toast, so a banner would say it twice.
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    await system.setNotificationChannelAsync(CHANNEL, {
      name: t('alerts.title'),
      importance: system.AndroidImportance.HIGH,
    });
  }
  return system;
}

let loading: Promise<typeof ExpoNotifications | null> | undefined;
const load = (): Promise<typeof ExpoNotifications | null> =>
  (loading ??= setUp().catch(() => null));

export const notifier: Notifier = {
  async permission() {
    const answer = await (await load())?.getPermissionsAsync();
    if (!answer) return 'unavailable';
    return answer.granted ? 'granted' : answer.canAskAgain ? 'undetermined' : 'denied';
  },
  askPermission: async () => (await load())?.requestPermissionsAsync(),
  async show(push) {
    const content = { title: push.title, body: push.body, data: push };
    await (
      await load()
    )?.scheduleNotificationAsync({
      content,
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  onTap(handler) {
    const subscription = load().then((system) =>
      system?.addNotificationResponseReceivedListener(({ notification }) =>
        handler(notification.request.content.data as Push),
      ),
    );
    return () => void subscription.then((listener) => listener?.remove());
  },
};
