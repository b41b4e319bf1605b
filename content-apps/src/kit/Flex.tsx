// Rows and columns that share their room by weight, so that no content can push out of a zone.
import { toChildArray, type ComponentChildren, type CSSProperties, type VNode } from 'preact';
import type { Box } from './box';
import { paint } from './themes';

/** A share of the parent's room (`grow`, 1 by default), or a `size` in pixels. */
export type Share = { grow?: number; size?: number; style?: CSSProperties };

type FlexProps = Share & { gap?: number; children?: ComponentChildren };

export function shareOf({ grow = 1, size }: Share): CSSProperties {
  // CSS leaves room unshared when the weights add up to less than one.
  const flex = size === undefined ? `${grow * 100} 1 0px` : `0 0 ${size}px`;
  return { flex, position: 'relative', minWidth: 0, minHeight: 0, boxSizing: 'border-box' };
}

function Flex({ across, gap, children, ...share }: FlexProps & { across: boolean }): VNode {
  // Spacers stand in for CSS `gap`, which flex boxes lack on older TVs.
  const spaced = toChildArray(children)
    .filter((child) => child !== '')
    .map((child, index) => [
      index > 0 && gap ? <div style={shareOf({ size: gap })} /> : null,
      child,
    ]);
  const flexDirection = across ? 'row' : 'column';
  return (
    <div style={{ ...shareOf(share), display: 'flex', flexDirection, ...share.style }}>
      {spaced}
    </div>
  );
}

export const Row = (props: FlexProps): VNode => <Flex {...props} across />;
export const Column = (props: FlexProps): VNode => <Flex {...props} across={false} />;

/** Side by side, except in portrait. */
export function Split({ box, ...props }: FlexProps & { box: Box }): VNode {
  return <Flex gap={box.unit * 4} {...props} across={box.shape !== 'portrait'} />;
}

/** Top to bottom, except in a strip. In portrait it keeps to the middle, so its parts stay close. */
export function Stack({ box, style, ...props }: FlexProps & { box: Box }): VNode {
  const across = box.shape === 'strip';
  const margin = `${Math.max(0, box.height - box.width * 1.3) / 2}px 0`;
  return (
    <Flex
      gap={box.unit * (across ? 6 : 1.5)}
      {...props}
      across={across}
      style={{ margin, ...style }}
    />
  );
}

/** The style of a raised card. */
export function panel({ unit }: Box, padding = 3): CSSProperties {
  return { background: paint('panel'), borderRadius: unit * 1.5, padding: unit * padding };
}
