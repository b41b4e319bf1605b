// A document in a layout's zone, which turns its own pages. The next one is decoded out of sight.
import type { MediaContent } from '@signage/core/content/programme';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { useVisibleSeconds } from './hooks';
import type { ViewOf } from './host';
import { ImageView } from './ImageView';

const PAGE_S = 10;

export function PagesView(props: ViewOf<MediaContent>): JSX.Element {
  const { content, active, onReady } = props;
  const [turn, setTurn] = useState(0);
  const [decoded, setDecoded] = useState(0);
  useVisibleSeconds(active, (seconds) => {
    if (seconds % PAGE_S === 0 && decoded > turn) setTurn(turn + 1);
  });
  return (
    <>
      {[turn, turn + 1].map((each) => {
        const page = each % content.files.length;
        return (
          <div key={each} class={each === turn ? 'cover' : 'cover unseen'}>
            <ImageView
              {...props}
              content={{ ...content, files: content.files.slice(page, page + 1) }}
              onReady={each === 0 ? onReady : () => setDecoded(each)}
            />
          </div>
        );
      })}
    </>
  );
}
