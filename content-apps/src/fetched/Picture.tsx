// A fetched picture in its share of a row or column. It is never stretched.
import type { VNode } from 'preact';
import { shareOf, type Share } from '../kit/Flex';

type PictureProps = Share & { src: string; whole?: boolean };

export function Picture({ src, whole, ...share }: PictureProps): VNode {
  const objectFit = whole ? 'contain' : 'cover';
  return (
    <div style={{ ...shareOf(share), overflow: 'hidden', ...share.style }}>
      <img
        src={src}
        alt=""
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit }}
      />
    </div>
  );
}
