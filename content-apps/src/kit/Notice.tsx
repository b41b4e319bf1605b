// One calm sentence in place of content: nothing today, or no data yet.
import type { VNode } from 'preact';
import type { Box } from './box';
import { FitText } from './FitText';

/** A screen that is offline misses each change to a queue, and an old queue misleads. */
export const OFFLINE_QUEUE = 'Updates are paused. Please ask our staff.';

export function Notice({ box, children }: { box: Box; children: string }): VNode {
  return (
    <FitText max={box.unit * 8} tone="muted" align="center">
      {children}
    </FitText>
  );
}
