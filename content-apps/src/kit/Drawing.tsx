// An SVG picture, centred in its share of a row or column and scaled to fit.
import type { ComponentChildren, VNode } from 'preact';
import { shareOf, type Share } from './Flex';

export function Drawing(props: Share & { viewBox: string; children: ComponentChildren }): VNode {
  return (
    <div style={{ ...shareOf(props), ...props.style }}>
      <svg viewBox={props.viewBox} style={{ position: 'absolute', width: '100%', height: '100%' }}>
        {props.children}
      </svg>
    </div>
  );
}
