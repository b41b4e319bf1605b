// Shows which page of several is up. It sits in the margin under its parent.
import type { VNode } from 'preact';
import type { Box } from './box';
import { paint } from './themes';

export function PageMarks({
  box,
  turn,
  count,
}: {
  box: Box;
  turn: number;
  count: number;
}): VNode | null {
  if (count < 2) return null;
  const width = Math.min(box.width / 3, box.unit * 5 * count);
  const height = box.unit * 0.7;
  const bar = { position: 'absolute', height, borderRadius: height };
  return (
    <div style={{ ...bar, width, right: 0, bottom: -height * 2, background: paint('panel') }}>
      <div
        style={{
          ...bar,
          width: width / count,
          left: ((turn % count) * width) / count,
          background: paint('accent'),
        }}
      />
    </div>
  );
}
