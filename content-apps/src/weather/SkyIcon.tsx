// Weather symbols, drawn because TVs cannot be counted on to have emoji.
import type { VNode } from 'preact';
import { Drawing } from '../kit/Drawing';
import type { Share } from '../kit/Flex';
import { paint } from '../kit/themes';
import type { Sky } from './forecast';

const CLOUD = 'M27 68a17 17 0 0 1-2-33.900a24 24 0 0 1 46-4a19 19 0 0 1 3 37.900z';
const MOON = 'M44 20a31 31 0 1 0 36 36a26 26 0 0 1-36-36z';
const RAYS = [0, 45, 90, 135, 180, 225, 270, 315];

/** What falls from the cloud, as round-ended strokes. */
const FALLING: Partial<Record<Sky, string>> = {
  fog: 'M18 78h56M30 90h54',
  rain: 'M34 77l-5 13M52 77l-5 13M70 77l-5 13',
  sleet: 'M34 77l-5 13M50 83h.1M70 77l-5 13',
  snow: 'M30 78h.1M50 78h.1M70 78h.1M40 91h.1M60 91h.1',
  thunder: 'M54 70l-11 13h14l-10 13',
};

export function SkyIcon({ sky, night, ...share }: Share & { sky: Sky; night?: boolean }): VNode {
  const warm = { fill: paint('accent') };
  const line = {
    fill: 'none',
    stroke: paint('accent'),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  const light = night ? (
    <path d={MOON} style={warm} />
  ) : (
    <g transform="translate(50 50)">
      <circle r={22} style={warm} />
      {RAYS.map((turn) => (
        <path d="M0 32v11" transform={`rotate(${turn})`} stroke-width={6} style={line} />
      ))}
    </g>
  );
  const falling = FALLING[sky];

  return (
    <Drawing viewBox="0 0 100 100" {...share}>
      {sky === 'clear' && light}
      {sky === 'partly_cloudy' && <g transform="translate(32 0) scale(.7)">{light}</g>}
      {sky !== 'clear' && (
        <path
          d={CLOUD}
          transform={falling ? undefined : 'translate(-3 14)'}
          style={{ fill: paint('muted') }}
        />
      )}
      {falling && <path d={falling} stroke-width={sky === 'snow' ? 9 : 6} style={line} />}
    </Drawing>
  );
}
