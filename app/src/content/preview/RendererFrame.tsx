// The player's renderer in a WebView.
import { PREVIEW_PATH } from '@signage/core/content/preview';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { serverUrl } from '../../services/server';
import { useTheme } from '../../theme';
import { eventOf, type RendererFrameProps } from './frame';

// WebView hands any address outside its list to the phone, so a site inside the Web page app could
// open another app. Everything is listed, and what is not a page is then refused.
const EVERY_ORIGIN = ['*'];
const PAGE = /^(https?|about|data|blob):/;

export function RendererFrame({ request, onEvent }: RendererFrameProps): ReactElement {
  const { stage } = useTheme();
  const page = useRef<WebView>(null);
  // The system may end the page to free memory. On Android, that WebView cannot be used again.
  const [life, setLife] = useState(0);
  const startAgain = (): void => setLife(life + 1);
  useEffect(() => page.current?.postMessage(request), [request]);

  return (
    <WebView
      key={life}
      ref={page}
      source={{ uri: serverUrl(PREVIEW_PATH) }}
      onMessage={({ nativeEvent }) => {
        const event = eventOf(nativeEvent.data);
        if (event?.type === 'ready') page.current?.postMessage(request);
        if (event) onEvent(event);
      }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => PAGE.test(url)}
      onContentProcessDidTerminate={startAgain}
      onRenderProcessGone={startAgain}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      // The phone's text size would otherwise change what the screen is said to show.
      textZoom={100}
      style={{ backgroundColor: stage.background }}
    />
  );
}
