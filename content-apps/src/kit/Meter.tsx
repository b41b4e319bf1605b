// A bar filled from the left, to a fraction from 0 to 1.
import type { VNode } from 'preact';
import { shareOf } from './Flex';
import { paint } from './themes';
import type { Tone } from './themes';

type MeterProps = { size: number; fraction: number; tone?: Tone };

export function Meter({ size, fraction, tone = 'accent' }: MeterProps): VNode {
  const width = `${Math.min(1, Math.max(0, fraction)) * 100}%`;
  return (
    <div
      style={{
        ...shareOf({ size }),
        borderRadius: size,
        overflow: 'hidden',
        background: paint('panel'),
      }}>
      <div
        style={{
          position: 'absolute',
          width,
          height: '100%',
          background: paint(tone),
          transition: 'width 0.4s',
        }}
      />
    </div>
  );
}
