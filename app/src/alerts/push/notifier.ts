// Local notifications on a phone.
import type { Push } from '@signage/core/alerts/api';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../services/i18n';
import type { Notifier } from './PushGateway';

const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  // While the app is open it shows a toast, so a banner would say it twice.
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once there is a channel. Making it again changes nothing. */
async function makeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('alerts.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
  },
  async askPermission() {
    await makeChannel();
    await Notifications.requestPermissionsAsync();
  },
  async show(push) {
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: push.title, body: push.body, data: push, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
  onTap(handler) {
    const take = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data as Push);
    };
    // The tap that started the app came before anything listened.
    const earlier = Notifications.getLastNotificationResponse();
    if (earlier) take(earlier);
    const listener = Notifications.addNotificationResponseReceivedListener(take);
    return () => listener.remove();
  },
};
