// Everything is drawn 1,080 pixels across its shorter side, then scaled and turned to the window.
// So text wraps alike on a 4K screen, an old TV and a phone's preview.
import type { Rotation } from '@signage/core/device/manifest';
import type { ComponentChildren, JSX } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import type { Size } from './host';

const SHORT_SIDE = 1080;

/** The window as someone in front of the screen sees it. */
export function uprightSize(rotation: Rotation): Size {
  const [across, down] = [innerWidth || 1, innerHeight || 1];
  return rotation % 180 ? { width: down, height: across } : { width: across, height: down };
}

type Props = { rotation: Rotation; children: (size: Size) => ComponentChildren };

export function Canvas({ rotation, children }: Props): JSX.Element {
  const [, redraw] = useState<Event>();
  useLayoutEffect(() => {
    addEventListener('resize', redraw);
    return () => removeEventListener('resize', redraw);
  }, []);

  const upright = uprightSize(rotation);
  const scale = Math.min(upright.width, upright.height) / SHORT_SIDE;
  const size = {
    width: Math.round(upright.width / scale),
    height: Math.round(upright.height / scale),
  };
  return (
    <div
      class={size.width < size.height ? 'canvas portrait' : 'canvas'}
      style={{
        ...size,
        transform: `translate(-50%, -50%) rotate(${rotation}deg) scale(${scale})`,
      }}>
      {children(size)}
    </div>
  );
}
