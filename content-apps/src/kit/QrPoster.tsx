// A QR code with words beside it. The code is black on white in every theme, so that it scans.
import type { VNode } from 'preact';
import type { ComponentChildren } from 'preact';
import { useMemo } from 'preact/hooks';
import { encode } from 'uqr';
import type { Box } from './box';
import { Drawing } from './Drawing';
import { Split } from './Flex';

type QrPosterProps = { box: Box; payload: string; children?: ComponentChildren };

export function QrPoster({ box, payload, children }: QrPosterProps): VNode {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(payload, { ecc: 'M', border: 4 });
    const modules = data.map((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')).join(''),
    );
    return { size, path: modules.join('') };
  }, [payload]);
  const side = Math.min(box.width, box.height, Math.max(box.width, box.height) * 0.55);

  return (
    <Split box={box} gap={box.unit * 6}>
      <Drawing size={children ? side : undefined} viewBox={`0 0 ${size} ${size}`}>
        <rect width={size} height={size} rx={1} fill="#fff" />
        <path d={path} fill="#000" shape-rendering="crispEdges" />
      </Drawing>
      {children}
    </Split>
  );
}
