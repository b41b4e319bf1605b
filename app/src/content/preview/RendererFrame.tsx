// The player's renderer in a WebView.
import { PREVIEW_PATH } from '@signage/core/content/preview';
import { useEffect, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { serverUrl } from '../../services/server';
import { useTheme } from '../../theme';
import { eventOf, type RendererFrameProps } from './frame';

export function RendererFrame({ request, onEvent }: RendererFrameProps): ReactElement {
  const { stage } = useTheme();
  const page = useRef<WebView>(null);
  useEffect(() => page.current?.postMessage(request), [request]);

  return (
    <WebView
      ref={page}
      source={{ uri: serverUrl(PREVIEW_PATH) }}
      onMessage={({ nativeEvent }) => {
        const event = eventOf(nativeEvent.data);
        if (event?.type === 'ready') page.current?.postMessage(request);
        if (event) onEvent(event);
      }}
      onContentProcessDidTerminate={() => page.current?.reload()}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      // The phone's text size would otherwise change what the screen is said to show.
      textZoom={100}
      style={{ backgroundColor: stage.background }}
    />
  );
}
