// The whole app as a phone builds it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { fakeServer, fakeSockets, ME, SESSION } from '../../testing/fakeServer';
import { NOTHING, SLOW } from '../../testing/phone';
import { App } from '../App';
import { queryClient } from '../services/api/cache';
import { useServer } from '../services/server';
import { setSession } from '../services/session';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(),
  openURL: jest.fn(),
}));

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
let requests;

beforeEach(async () => {
  jest.useFakeTimers();
  setSession(null);
  useServer.setState({ address: '' });
  await AsyncStorage.clear();
  Linking.getInitialURL.mockResolvedValue(null);
  fakeSockets();
  requests = fakeServer({
    'POST /auth/login': () => [200, SESSION],
    'POST /auth/magic-link': () => [204],
    'POST /auth/magic/verify': () => [200, SESSION],
    'GET /me': () => [200, ME],
    'GET /dashboard': () => [
      200,
      { counts: { online: 12, offline: 0, attention: 0, unpaired: 0 }, problems: NOTHING },
    ],
  });
});
afterEach(() => {
  queryClient.clear();
});

test('signs in to the server that was typed, and keeps a pairing link through it', async () => {
  Linking.getInitialURL.mockResolvedValue('signage://pair?code=K7M2QX');
  render(<App />);
  await screen.findByLabelText('Server address', {}, SLOW);
  type('Server address', 'Signage.test:8080/app/');
  type('Email', ' Owner@Example.com');
  type('Password', 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  const boxes = await screen.findAllByTestId(/^otp_input_/, {}, SLOW);
  expect(boxes.map((box) => box.props.value).join('')).toBe('K7M2QX');
  expect(requests[0]).toMatchObject({
    url: 'https://signage.test:8080/auth/login',
    body: { email: 'owner@example.com' },
  });
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://signage.test:8080/health',
      useNativeReachability: false,
    }),
  );
});

test('asks for a magic link for phones, and signs in when it opens the app', async () => {
  render(<App />);
  fireEvent.press(await screen.findByRole('button', { name: 'Email me a magic link' }, SLOW));
  type('Server address', 'signage.test');
  type('Email', 'owner@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send the link' }));
  await screen.findByText(/a link is on its way/, {}, SLOW);
  expect(requests[0].body).toEqual({ email: 'owner@example.com', client: 'phone' });

  act(() => Linking.addEventListener.mock.lastCall[1]({ url: 'signage://magic?token=abc' }));
  await screen.findByText('Corner Café', {}, SLOW);
  expect(requests[1]).toMatchObject({ line: 'POST /auth/magic/verify', body: { token: 'abc' } });

  act(() => Linking.addEventListener.mock.lastCall[1]({ url: 'signage://locations' }));
  await screen.findByLabelText('Search locations', {}, SLOW);
});

test('opens the sign-up page of the typed server in the browser', async () => {
  render(<App />);
  const signUp = await screen.findByRole('button', { name: 'Create account on the web' }, SLOW);
  type('Server address', 'signage.test');
  await act(async () => fireEvent.press(signUp));
  expect(Linking.openURL).toHaveBeenCalledWith('https://signage.test/signup');
});
