// The sun on its arc, and the moon in its phase.
import type { VNode } from 'preact';
import { Drawing } from '../kit/Drawing';
import { paint } from '../kit/themes';
import { THEMES } from '../kit/themes';

const RADIUS = 90;

/** `progress` runs from 0 at sunrise to 1 at sunset, and is null at night. */
export function SunArc({ progress }: { progress: number | null }): VNode {
  const angle = Math.PI * (progress ?? 0);
  return (
    <Drawing grow={2.2} viewBox="-105 -105 210 120">
      <g fill="none" stroke-width={1.5} stroke-linecap="round" style={{ stroke: paint('muted') }}>
        <path
          d={`M${-RADIUS} 0a${RADIUS} ${RADIUS} 0 0 1 ${RADIUS * 2} 0`}
          stroke-dasharray="0.1 5"
        />
        <path d="M-104 0H104" />
      </g>
      {progress !== null && (
        <circle
          cx={-RADIUS * Math.cos(angle)}
          cy={-RADIUS * Math.sin(angle)}
          r={13}
          fill={THEMES.sunshine.ground}
        />
      )}
    </Drawing>
  );
}

/** `lit` is the bright fraction of the disc. It keeps its own colours on a light theme too. */
export function Moon({ lit, litOnRight }: { lit: number; litOnRight: boolean }): VNode {
  const terminator = `A${Math.abs(1 - 2 * lit) * 50} 50 0 0 ${lit > 0.5 ? 1 : 0} 0 -50`;
  return (
    <Drawing grow={2.2} viewBox="-58 -58 116 116">
      <circle r={51} fill={THEMES.midnight.ground} />
      <path
        d={`M0 -50A50 50 0 0 1 0 50${terminator}`}
        transform={litOnRight ? undefined : 'scale(-1 1)'}
        fill={THEMES.paper.ground}
      />
    </Drawing>
  );
}
