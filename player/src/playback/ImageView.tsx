// A picture, or one page of a document. It is ready once decoded.
import type { MediaContent } from '@signage/core/content/programme';
import type { JSX } from 'preact';
import { useFileUrl } from './hooks';
import type { ViewOf } from './host';

type Props = ViewOf<MediaContent>;

export function ImageView({ host, content, fit, onReady, onFail }: Props): JSX.Element | null {
  const url = useFileUrl(host, content.files[0], onFail);
  if (!url) return null;
  return (
    <img
      class={`cover ${fit}`}
      src={url}
      alt={content.name}
      decoding="sync"
      onLoad={({ currentTarget }) => {
        // A hidden tab decodes nothing. A decode that is refused for want of memory still draws.
        if (document.hidden) onReady();
        else currentTarget.decode().then(onReady, onReady);
      }}
      onError={() => onFail('could not be decoded')}
    />
  );
}
