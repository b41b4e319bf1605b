import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLastNotificationResponse, tap } from 'expo-notifications';
import { ME, SESSION } from '../../../testing/fakeServer';
import { SLOW, startApp } from '../../../testing/phone';
import { rootNav } from '../../navigation/useNav';

const PUSH = { organization_id: 'org', location_id: 'place', screen_id: 'till' };
const BAKERY = { ...ME.organization, id: 'bakery', name: 'Bakery' };
const IN_BAKERY = { ...SESSION, organization_id: 'bakery', access_token: 'access-2' };

const opens = (name, params) =>
  waitFor(() => expect(rootNav.getCurrentRoute()).toMatchObject({ name, params }), SLOW);

test('the tap that starts the app opens its screen, once', async () => {
  tap(PUSH);
  await startApp(null, {});
  await opens('ScreenDetail', { id: 'till' });
  expect(getLastNotificationResponse()).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await opens('Dashboard', undefined);
});

test('a tap on a push about a whole location opens its screens', async () => {
  await startApp(null, {});
  await act(async () => tap({ ...PUSH, screen_id: null }));
  await opens('Screens', { location_id: 'place' });
});

test('a push from another organisation offers to switch to it, and opens there', async () => {
  const requests = await startApp(null, {
    'GET /me': ({ token }) => [
      200,
      {
        ...ME,
        organization: token === IN_BAKERY.access_token ? BAKERY : ME.organization,
        organizations: [ME.organization, BAKERY],
      },
    ],
    'POST /me/organization': () => [200, IN_BAKERY],
  });
  await act(async () => tap({ ...PUSH, organization_id: 'bakery' }));
  expect(screen.getByText('Switch to Bakery?')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Switch' }));
  await opens('ScreenDetail', { id: 'till' });
  const asked = requests.filter(({ line }) => line === 'GET /screens/till');
  expect(new Set(asked.map(({ token }) => token))).toEqual(new Set([IN_BAKERY.access_token]));
});

test('a push from an organisation that the user has left says so', async () => {
  await startApp(null, {});
  await act(async () => tap({ ...PUSH, organization_id: 'former' }));
  expect(screen.getByText(/no longer in/)).toBeTruthy();
  await opens('Dashboard', undefined);
});
