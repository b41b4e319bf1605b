// The ground that a view stands on: its theme, margins, heading and footnote.
import type { ComponentChildren, VNode } from 'preact';
import { boxOf, type Box } from './box';
import { FitText } from './FitText';
import { Column, Row } from './Flex';
import { paint, SANS, themeVariables, type ThemeName } from './themes';

type FrameProps = {
  view: { width: number; height: number; config: { theme: ThemeName } };
  /** The heading gives way in a zone too low for it. */
  title?: string;
  /** Beside the title, such as the date. */
  aside?: string;
  /** A credit, a legend or the data's age. */
  footer?: string | null;
  /** No margins. */
  bleed?: boolean;
  font?: string;
  /** Drawn in a column, and given the room that is left. */
  children: (box: Box) => ComponentChildren;
};

export function Frame({
  view,
  title,
  aside,
  footer,
  bleed,
  font = SANS,
  children,
}: FrameProps): VNode {
  const zone = boxOf(view);
  const { width, height, unit } = zone;
  const margin = bleed ? 0 : Math.min(width, height) * 0.06;
  const heading = title && height > unit * 45 ? Math.min(unit * 14, height * 0.17) : 0;
  const footnote = footer
    ? Math.min(unit * (zone.shape === 'portrait' ? 11 : 7), height * 0.24)
    : 0;
  const side = zone.shape === 'strip' && !bleed ? Math.max(margin, unit * 5) : margin;
  const body = {
    ...zone,
    width: width - side * 2,
    height: height - margin * 2 - heading - footnote,
  };

  return (
    <Column
      style={{
        ...themeVariables(view.config.theme),
        width,
        height,
        padding: `${margin}px ${side}px`,
        overflow: 'hidden',
        background: paint('ground'),
        color: paint('ink'),
        fontFamily: font,
        fontVariantNumeric: 'tabular-nums',
      }}>
      {heading > 0 && (
        <Row size={heading} gap={unit * 3} style={{ paddingBottom: heading * 0.25 }}>
          <FitText grow={2} max={unit * 8} bold>
            {title}
          </FitText>
          {aside && (
            <FitText max={unit * 4.5} tone="accent" align="right">
              {aside}
            </FitText>
          )}
        </Row>
      )}
      <Column>{children(body)}</Column>
      {footer && (
        <FitText
          size={footnote}
          max={unit * 3.6}
          tone="muted"
          anchor="bottom"
          style={{ paddingTop: unit * 2 }}>
          {footer}
        </FitText>
      )}
    </Column>
  );
}
