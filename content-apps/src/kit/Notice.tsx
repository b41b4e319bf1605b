// One calm sentence in place of content: nothing today, or no data yet.
import type { VNode } from 'preact';
import type { Box } from './box';
import { FitText } from './FitText';

export function Notice({ box, children }: { box: Box; children: string }): VNode {
  return (
    <FitText max={box.unit * 8} tone="muted" align="center">
      {children}
    </FitText>
  );
}
