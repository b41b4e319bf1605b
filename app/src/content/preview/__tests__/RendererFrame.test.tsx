import { act, render } from '@testing-library/react-native';
import { RendererFrame } from '../RendererFrame';

const mockPage = { postMessage: jest.fn(), props: null };
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }) => {
    mockPage.props = props;
    ref.current = mockPage;
    return null;
  },
}));
jest.mock('../../../theme', () => ({ useTheme: () => ({ stage: {} }) }));

const say = (data) => act(() => mockPage.props.onMessage({ nativeEvent: { data } }));

test('the WebView gets the newest request when its page is ready, and junk is ignored', () => {
  const onEvent = jest.fn();
  const { rerender } = render(<RendererFrame request="first" onEvent={onEvent} />);
  rerender(<RendererFrame request="second" onEvent={onEvent} />);
  expect(mockPage.postMessage).toHaveBeenLastCalledWith('second');

  mockPage.postMessage.mockClear();
  for (const text of ['hello', 'null', '{"type":"ready"}']) say(text);
  expect(mockPage.postMessage.mock.calls).toEqual([['second']]);
  expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }]]);
});
