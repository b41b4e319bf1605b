import type { Orientation } from '@signage/core/api/fields';
import type { Rotation } from '@signage/core/device/manifest';
import { uprightSize } from '../playback/Canvas';
import { running } from './release';

type Details = { resolution: string; orientation: Orientation; player_version: string };

/** The screen as someone in front of it sees it, so a quarter turn makes a wide TV portrait. */
export function deviceDetails(rotation: Rotation): Details {
  const { width, height } = uprightSize(rotation);
  return {
    resolution: [width, height].map((side) => Math.round(side * devicePixelRatio)).join('x'),
    orientation: width < height ? 'portrait' : 'landscape',
    player_version: running.version,
  };
}
