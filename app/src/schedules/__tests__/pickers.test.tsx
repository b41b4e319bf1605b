// The real date and time pickers, whose calendar has other code on phones than on the web.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { Modal } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { lightTheme } from '../../theme';
import { DateField } from '../fields/DateField';
import { TimeField } from '../fields/TimeField';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const onChange = jest.fn();

function open(field) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <PaperProvider theme={lightTheme}>{field}</PaperProvider>
    </SafeAreaProvider>,
  );
  fireEvent.press(screen.getByRole('button'));
  // The calendar draws once it knows its size.
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  for (const view of screen.UNSAFE_root.findAll((node) => node.type === 'View'))
    if (view.props.onLayout)
      fireEvent(view, 'layout', { persist: jest.fn(), nativeEvent: { layout } });
}

beforeEach(() => {
  jest.useFakeTimers();
  onChange.mockClear();
  Settings.defaultLocale = 'en-GB';
});

test('a tapped day is that date', () => {
  open(<DateField label="From" value="2027-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByTestId('react-native-paper-dates-day-2027-2-28'));
  expect(onChange.mock.calls).toEqual([['2027-03-28']]);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a typed midnight ends a window as 24:00', () => {
  open(<TimeField ends label="Until" value="17:30" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Type the time'));
  expect(screen.getByText('Hour')).toBeTruthy();
  fireEvent.changeText(screen.getByDisplayValue('17'), '0');
  fireEvent.changeText(screen.getByDisplayValue('30'), '0');
  fireEvent.press(screen.getByText('OK'));
  expect(onChange.mock.calls).toEqual([['24:00']]);
});

test.each([
  ['06:30', '12', 'AM', '00:30'],
  ['06:30', '12', 'PM', '12:30'],
  ['18:30', '12', 'PM', '12:30'],
  ['18:30', '12', 'AM', '00:30'],
  ['00:30', '7', 'PM', '19:30'],
])('on a 12-hour clock, from %s, typing %s %s gives %s', (value, hour, half, time) => {
  Settings.defaultLocale = 'en-US';
  open(<TimeField label="From" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Type the time'));
  fireEvent.changeText(screen.getByDisplayValue(/^(0?6|12|00)$/), hour);
  fireEvent.press(screen.getByText(half));
  fireEvent.press(screen.getByText('OK'));
  expect(onChange.mock.calls).toEqual([[time]]);
});

test.each([
  ['date', <DateField label="From" value="2027-03-01" onChange={onChange} />],
  ['time', <TimeField label="Until" value="17:30" onChange={onChange} />],
])('the system closes the %s picker with nothing changed', (_, field) => {
  open(field);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});
