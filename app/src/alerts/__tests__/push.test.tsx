import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { fakeServer, ME, SESSION } from '../../../testing/fakeServer';
import { FeedbackHost } from '../../components/overlays/FeedbackHost';
import { AccountContext } from '../../services/account';
import { deliver } from '../../services/realtime/messages';
import { setSession } from '../../services/session';
import { signOut } from '../../services/signOut';
import { lightTheme } from '../../theme';
import { createLocalGateway, LOCAL_TOKEN } from '../push/localGateway';
import { NotificationPermission } from '../push/NotificationPermission';
import { PushRelay } from '../push/PushRelay';
import { createSocketGateway } from '../push/socketGateway';

const PUSH = {
  title: 'Till is offline',
  body: 'High Street',
  location_id: 'place',
  screen_id: 'till',
};
const show = (children) =>
  render(
    <PaperProvider theme={lightTheme}>
      <AccountContext value={ME}>{children}</AccountContext>
      <FeedbackHost />
    </PaperProvider>,
  );

beforeEach(() => void jest.useFakeTimers());

test('the token is sent on connecting and withdrawn at sign-out, and pushes show between', async () => {
  const requests = fakeServer({ 'POST /push-tokens': ({ body }) => [201, body] });
  const gateway = createLocalGateway();
  setSession(SESSION);
  show(<PushRelay gateway={gateway} />);
  await act(async () => deliver({ type: 'ready' }));
  expect(requests[0]).toMatchObject({ line: 'POST /push-tokens', body: { token: LOCAL_TOKEN } });

  act(() => gateway.emit(PUSH));
  expect(screen.getByText(/Till is offline/)).toBeTruthy();

  await act(signOut);
  expect(requests.slice(1)).toMatchObject([
    { line: `DELETE /push-tokens/${LOCAL_TOKEN}`, token: SESSION.access_token },
    { line: 'POST /auth/logout' },
  ]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a push from the socket becomes a local notification, until the gateway is unregistered', async () => {
  const gateway = createSocketGateway();
  const received = jest.fn();
  gateway.onReceive(received);
  expect(await gateway.register()).toBe(await gateway.register());
  deliver({ type: 'push', ...PUSH });
  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: expect.objectContaining({ title: PUSH.title, body: PUSH.body }),
      trigger: Platform.OS === 'android' ? { channelId: 'alerts' } : null,
    }),
  );
  await gateway.unregister();
  deliver({ type: 'push', ...PUSH });
  expect(received).toHaveBeenCalledTimes(1);
});

test('the permission row asks, and once refused leads to the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Notifications.getPermissionsAsync
    .mockResolvedValueOnce({ granted: false, canAskAgain: true })
    .mockResolvedValue({ granted: false, canAskAgain: false });
  show(<NotificationPermission />);
  fireEvent.press(await screen.findByText(/Tap to allow\./));
  fireEvent.press(await screen.findByText(/Alerts still show in the app/));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(openSettings).toHaveBeenCalledTimes(1);
});
