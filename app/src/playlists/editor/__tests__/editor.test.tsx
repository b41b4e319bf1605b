// The editor as phones load it, with the list's own source and the gesture's events.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { moveKeyboard, SLOW, startApp } from '../../../../testing/phone';

// Jest's phone has large text.
const ROW = 90;
const NAMES = [...'ABCDE'];
const PLAYLIST = {
  id: 'p',
  name: 'Window',
  version: 1,
  transition: 'cut',
  screens: { landscape: 0, portrait: 0 },
  cards: NAMES.map((name) => ({ id: name, name, kind: 'image', ready: true })),
  items: NAMES.map((name) => ({ id: name, item_type: 'asset', item_id: name, duration_s: 10 })),
};

const grips = () => screen.getAllByRole('slider');
const order = () =>
  screen
    .getAllByText(/^[A-E]$/)
    .map(({ props }) => props.children)
    .join('');
const pass = (ms) => act(async () => void jest.advanceTimersByTime(ms));

async function openEditor() {
  await startApp('signage://playlists/edit/p', { 'GET /playlists/p': () => [200, PLAYLIST] });
  const list = await screen.findByTestId('playlist-items', {}, SLOW);
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(
    screen.UNSAFE_getAllByType(GestureDetector).at(-1).findByProps({ collapsable: false }),
    'layout',
    { nativeEvent: { layout } },
  );
  fireEvent(list, 'contentSizeChange', 390, 5 * ROW);
}

async function pan(name, event) {
  const { handlerTag } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props.gesture;
  await act(async () => DeviceEventEmitter.emit(name, { handlerTag, ...event }));
  await pass(20);
}
const turn = (oldState, state) => pan('onGestureHandlerStateChange', { oldState, state });

async function lift(position) {
  await turn(State.UNDETERMINED, State.BEGAN);
  await act(async () => grips()[position - 1].props.onResponderGrant());
}

async function drag(position, translationY) {
  await lift(position);
  await turn(State.BEGAN, State.ACTIVE);
  await pan('onGestureHandlerEvent', { state: State.ACTIVE, translationY });
  await turn(State.ACTIVE, State.END);
  await pass(500);
}

test('a row drops into the nearest place, also after a touch that the system took away', async () => {
  await openEditor();
  await drag(3, -2 * ROW + 20);
  expect(order()).toBe('CABDE');

  await lift(2);
  expect(screen.getByTestId('held-grip')).toBeTruthy();
  await turn(State.BEGAN, State.CANCELLED);
  expect(screen.queryByTestId('held-grip')).toBeNull();

  await drag(2, 2000);
  expect(order()).toBe('CBDEA');
});

test('a screen reader moves a row by one', async () => {
  await openEditor();
  fireEvent(grips()[0], 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(order()).toBe('BACDE');
});

test('the tools give their room to the rows while the keyboard is up', async () => {
  await openEditor();
  await moveKeyboard(500);
  expect(screen.queryByText('Preview')).toBeNull();
  await moveKeyboard(null);
  expect(screen.getByText('Preview')).toBeTruthy();
});
