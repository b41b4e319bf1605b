import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';
import { RendererFrame } from '../RendererFrame';

const mockPage = { postMessage: jest.fn(), props: null, mounted: jest.fn() };
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }) => {
    mockPage.props = props;
    ref.current = mockPage;
    require('react').useEffect(() => void mockPage.mounted(), []);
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

test('a site inside the preview cannot open another app', () => {
  render(<RendererFrame request="" onEvent={jest.fn()} />);
  const { originWhitelist, onShouldStartLoadWithRequest } = mockPage.props;
  const load = jest.fn();
  const ask = createOnShouldStartLoadWithRequest(
    load,
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  for (const url of ['https://example.com/', 'about:srcdoc', 'tel:1'])
    ask({ nativeEvent: { url } });
  expect(load.mock.calls.map(([allowed]) => allowed)).toEqual([true, true, false]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s starts a new page',
  (event) => {
    render(<RendererFrame request="" onEvent={jest.fn()} />);
    mockPage.mounted.mockClear();
    act(() => mockPage.props[event]());
    expect(mockPage.mounted).toHaveBeenCalledTimes(1);
  },
);
