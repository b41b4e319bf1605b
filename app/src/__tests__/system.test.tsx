// The app beside the phone's system: Android's Back, the keyboard, notches and links.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  followLink,
  moveKeyboard,
  NOTHING,
  pressBack,
  SLOW,
  startApp,
  testOnAndroid,
} from '../../testing/phone';
import { rootNav } from '../navigation/useNav';
import { toast } from '../services/feedback/toast';

const QUESTION = 'Discard your changes?';
const empty = () => [200, NOTHING];
const LISTS = Object.fromEntries(
  ['locations', 'members', 'invitations', 'assets', 'folders'].map((name) => [
    `GET /${name}`,
    empty,
  ]),
);

const press = async (name) => {
  const button = await screen.findByRole('button', { name }, SLOW);
  await act(async () => fireEvent.press(button));
};
const type = async (label, text) => {
  const field = await screen.findByLabelText(label, {}, SLOW);
  await act(async () => fireEvent.changeText(field, text));
};
const isOn = (name) => waitFor(() => expect(rootNav.getCurrentRoute().name).toBe(name), SLOW);
/** The nearest value of a style, on an element or around it. */
const styleAround = (element, key) =>
  StyleSheet.flatten(element.props.style)?.[key] ?? styleAround(element.parent, key);

async function typeInSheet() {
  await startApp('signage://team', LISTS);
  await press(/^Invite/);
  await type('Email', 'cook@example.com');
}

afterEach(() => moveKeyboard(null));

describe('Back', () => {
  testOnAndroid('answers a question over a sheet, and leaves the sheet as it was', async () => {
    await typeInSheet();
    await pressBack();
    expect(screen.getByText(QUESTION)).toBeTruthy();
    await pressBack();
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.getByLabelText('Email').props.value).toBe('cook@example.com');

    await pressBack();
    await press('Discard');
    await waitFor(() => expect(screen.queryByLabelText('Email')).toBeNull());
    await isOn('Team');
  });

  testOnAndroid('asks before leaving a form that a link opened, for its tab', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await startApp('signage://locations/edit', LISTS);
    await type('Location name', 'High Street');
    await pressBack();
    await pressBack();
    expect(screen.queryByText(QUESTION)).toBeNull();
    await isOn('LocationEditor');

    await pressBack();
    await press('Discard');
    await isOn('More');
    expect(exit).not.toHaveBeenCalled();
  });

  testOnAndroid('ends a selection before it leaves the view', async () => {
    await startApp(null, LISTS);
    fireEvent.press(screen.getByRole('tab', { name: 'Media' }));
    await press(/^Select/);
    expect(screen.getByText('0 selected')).toBeTruthy();
    await pressBack();
    expect(screen.queryByText('0 selected')).toBeNull();
    await isOn('Media');
    await pressBack();
    await isOn('Dashboard');
  });
});

describe('the keyboard', () => {
  test('lifts a form’s button, and gives way to a question', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await startApp('signage://locations/edit', LISTS);
    await type('Location name', 'High Street');
    const [page] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children;
    const layout = { x: 0, y: 0, width: 390, height: 742 };
    await act(() => page.props.onLayout({ persist: jest.fn(), nativeEvent: { layout } }));
    await moveKeyboard(500);
    expect(StyleSheet.flatten(page.props.style).paddingBottom).toBe(242);

    await press('Back');
    expect(await screen.findByText(QUESTION)).toBeTruthy();
    expect(dismiss).toHaveBeenCalled();
  });

  test('sends a toast to the top', async () => {
    await startApp(null, LISTS);
    await moveKeyboard(500);
    await act(async () => toast.error('Not saved'));
    expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ top: 0 });
  });
});

test('views and sheets keep clear of the notch and the home bar', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  await typeInSheet();
  expect(screen.UNSAFE_getAllByType(SafeAreaView).at(-1).props.edges).toContain('top');
  const field = screen.getByLabelText('Email');
  const panel = screen.UNSAFE_getAllByProps({ accessibilityViewIsModal: true }).at(-1);
  expect(panel).toContainElement(field);
  expect(styleAround(panel, 'paddingBottom')).toBeGreaterThanOrEqual(34);
  expect(styleAround(panel, 'paddingTop')).toBeGreaterThanOrEqual(59);
});

test('VoiceOver reads a question, and nothing beneath it', async () => {
  await typeInSheet();
  await press('Close');
  expect(screen.getByText(QUESTION)).toBeTruthy();
  expect(screen.queryByLabelText('Email')).toBeNull();
});

test('a link puts an open sheet aside, with what was typed, until its view is back', async () => {
  await typeInSheet();
  await followLink('signage://screens');
  await isOn('Screens');
  expect(screen.queryByLabelText('Email', { includeHiddenElements: true })).toBeNull();
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'More' })));
  expect(screen.getByLabelText('Email').props.value).toBe('cook@example.com');
});
