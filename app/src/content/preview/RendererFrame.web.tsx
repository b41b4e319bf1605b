// The player's renderer in a frame.
import { PREVIEW_PATH } from '@signage/core/content/preview';
import { useEffect, useRef, type ReactElement } from 'react';
import { t } from '../../services/i18n';
import { serverUrl } from '../../services/server';
import { eventOf, type RendererFrameProps } from './frame';

const FILL = { width: '100%', height: '100%', border: 0 };

export function RendererFrame({ request, onEvent }: RendererFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const src = serverUrl(PREVIEW_PATH);
  const { origin } = new URL(src);
  useEffect(() => frame.current?.contentWindow?.postMessage(request, origin), [request, origin]);

  useEffect(() => {
    const receive = ({ source, data }: MessageEvent): void => {
      const page = frame.current?.contentWindow;
      const event = source === page ? eventOf(data) : null;
      if (event?.type === 'ready') page?.postMessage(request, origin);
      if (event) onEvent(event);
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [request, origin, onEvent]);

  return (
    <iframe
      ref={frame}
      src={src}
      title={t('apps.preview.title')}
      allow="autoplay"
      tabIndex={-1}
      style={FILL}
    />
  );
}
