// On phones the sections lie in a native pager, which the web build never loads.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { PaperProvider } from 'react-native-paper';
import { lightTheme } from '../../theme';
import { SectionTabs } from '../SectionTabs';

test('a tap on a tab turns the pager, and a swipe is told', () => {
  jest.useFakeTimers();
  const onChange = jest.fn();
  const section = (label) => ({ label, content: <Text>{`In ${label}`}</Text> });
  render(
    <PaperProvider theme={lightTheme}>
      <SectionTabs sections={[section('Day'), false, section('Week')]} onChange={onChange} />
    </PaperProvider>,
  );
  const pager = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(pager.instance, 'setPage').mockImplementation();
  fireEvent.press(screen.getByText('Week'));
  expect(setPage).toHaveBeenCalledWith(1);
  fireEvent(pager, 'pageSelected', { nativeEvent: { position: 0 } });
  expect(onChange.mock.calls).toEqual([[1], [0]]);
});
