// An analogue clock face.
import type { VNode } from 'preact';
import { Drawing } from './Drawing';
import type { Share } from './Flex';
import { paint, type Tone } from './themes';
import type { WallClock } from './time';

type DialProps = Share & { clock: WallClock; seconds?: boolean; light?: boolean };

const HOURS = Array.from({ length: 12 }, (_, hour) => hour);

export function Dial({ clock, seconds, light, ...share }: DialProps): VNode {
  const ink = light ? 'ground' : 'ink';
  const stroke = (degrees: number, from: number, to: number, width: number, tone: Tone) => (
    <line
      y1={-from}
      y2={-to}
      transform={`rotate(${degrees})`}
      stroke-width={width}
      stroke-linecap="round"
      style={{ stroke: paint(tone) }}
    />
  );
  const minutes = clock.minute + clock.second / 60;
  return (
    <Drawing viewBox="-100 -100 200 200" {...share}>
      <circle r={100} style={{ fill: paint(light ? 'ink' : 'panel') }} />
      {HOURS.map((hour) => stroke(hour * 30, hour % 3 ? 83 : 76, 90, hour % 3 ? 2 : 4, ink))}
      {stroke((clock.hour % 12) * 30 + minutes / 2, 0, 48, 8, ink)}
      {stroke(minutes * 6, 0, 74, 5, ink)}
      {seconds && stroke(clock.second * 6, -16, 82, 1.5, 'accent')}
      <circle r={6} style={{ fill: paint('accent') }} />
    </Drawing>
  );
}
