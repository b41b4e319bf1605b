// The whole app, signed in, and what a phone's system does to it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';
import { App } from '../src/App';
import { queryClient } from '../src/services/api/cache';
import { useServer } from '../src/services/server';
import { setSession } from '../src/services/session';
import { fakeServer, fakeSockets, ME, SESSION } from './fakeServer';

/** For the first look at a view, whose code Jest compiles only then. */
export const SLOW = { timeout: 30_000 };
export const NOTHING = { items: [], next_cursor: null };

export const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

const DASHBOARD = {
  counts: { online: 12, offline: 0, attention: 0, unpaired: 0 },
  problems: NOTHING,
};

/** Starts the app from a link, or from its icon. Returns the requests that it sends. */
export async function startApp(link: string | null, handlers: Parameters<typeof fakeServer>[0]) {
  jest.useFakeTimers();
  setSession(null);
  queryClient.clear();
  await AsyncStorage.clear();
  useServer.setState({ address: 'https://signage.test' });
  setSession(SESSION);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  fakeSockets();
  const requests = fakeServer({
    'GET /me': () => [200, ME],
    'GET /dashboard': () => [200, DASHBOARD],
    ...handlers,
  });
  render(<App />);
  await screen.findByRole('tab', { name: 'More' }, SLOW);
  return requests;
}

export function followLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(async () => listener({ url }));
}

/** A modal is a window of its own on Android, and the topmost window gets the key. */
export function pressBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(async () => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

/** `top` is where the keyboard begins. Android tells of it only afterwards. */
export function moveKeyboard(top: number | null) {
  const stages = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  const event = { endCoordinates: { screenX: 0, screenY: top, width: 390, height: 300 } };
  return act(async () => {
    for (const stage of stages)
      DeviceEventEmitter.emit(`keyboard${stage}${top === null ? 'Hide' : 'Show'}`, event);
  });
}
