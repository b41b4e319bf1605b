import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import type { ViewProps } from '../contract';
import { Drawing } from '../kit/Drawing';
import { FitText } from '../kit/FitText';
import { Frame } from '../kit/Frame';
import { RowList } from '../kit/RowList';
import { paint } from '../kit/themes';
import type { Config } from './app';

const DEGREES = { ahead: 0, ahead_right: 45, right: 90, down: 180, left: 270, ahead_left: 315 };
const names = new Intl.Collator('en', { numeric: true });

export default function DirectoryView(view: ViewProps<Config>): VNode {
  const { heading, entries, alphabetical } = view.config;
  const ordered = useMemo(
    () => (alphabetical ? [...entries].sort((a, b) => names.compare(a.name, b.name)) : entries),
    [entries, alphabetical],
  );
  const hasArrows = entries.some(({ arrow }) => arrow !== 'none');

  return (
    <Frame view={view} title={heading}>
      {(box) => (
        <RowList view={view} box={box} items={ordered} columnUnits={70}>
          {({ name, place, arrow }, { text }) => [
            hasArrows && (
              <Drawing size={text * 1.4} viewBox="-12 -12 24 24">
                {arrow !== 'none' && [
                  <rect
                    x={-12}
                    y={-12}
                    width={24}
                    height={24}
                    rx={4}
                    style={{ fill: paint('accent') }}
                  />,
                  <path
                    d="M0 7.5V-6M-6 0 0-6 6 0"
                    transform={`rotate(${DEGREES[arrow]})`}
                    fill="none"
                    stroke-width={2.6}
                    style={{ stroke: paint('ground') }}
                  />,
                ]}
              </Drawing>
            ),
            <FitText grow={2} max={text} bold>
              {name}
            </FitText>,
            place && (
              <FitText max={text * 0.8} tone="muted" align="right">
                {place}
              </FitText>
            ),
          ]}
        </RowList>
      )}
    </Frame>
  );
}
