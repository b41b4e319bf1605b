import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { Drawing } from '../kit/Drawing';
import { FitText } from '../kit/FitText';
import { Column, Row, Split } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { formatNumber } from '../kit/numbers';
import { paint } from '../kit/themes';
import type { Config } from './app';

const RADIUS = 44;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export default function GoalMeterView(view: ViewProps<Config>): VNode {
  const { heading, current, target, prefix, suffix } = view.config;
  const sum = (value: number) => `${prefix}${formatNumber(value)} ${suffix}`.trim();
  const reached = current >= target;
  const tone = reached ? 'good' : 'accent';
  // Rounded down, so that 100% means done.
  const percent = `${formatNumber(Math.floor((current * 100) / target + 1e-9))}%`;

  return (
    <Frame view={view}>
      {(box) => {
        const align = box.shape === 'portrait' ? 'center' : 'left';
        const strip = box.shape === 'strip';
        const Words = strip ? Row : Column;
        return (
          <Split box={box} gap={box.unit * 8}>
            <Drawing
              size={strip ? box.height : undefined}
              grow={align === 'center' ? 1.2 : 0.9}
              viewBox="-50 -50 100 100">
              <g fill="none" stroke-width={10} transform="rotate(-90)">
                <circle r={RADIUS} style={{ stroke: paint('panel') }} />
                {current > 0 && (
                  <circle
                    r={RADIUS}
                    stroke-linecap="round"
                    stroke-dasharray={`${Math.min(1, current / target) * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
                    style={{ stroke: paint(tone) }}
                  />
                )}
              </g>
              <text
                dy="0.35em"
                text-anchor="middle"
                font-weight={700}
                font-size={Math.min(26, 92 / percent.length)}
                style={{ fill: paint('ink') }}>
                {percent}
              </text>
            </Drawing>
            <Words gap={box.unit * 2}>
              <FitText max={box.unit * 9} bold align={align} anchor={strip ? 'middle' : 'bottom'}>
                {heading}
              </FitText>
              <FitText grow={0.8} max={box.unit * 20} bold line tone={tone} align={align}>
                {sum(current)}
              </FitText>
              <FitText
                max={box.unit * 6.5}
                tone="muted"
                align={align}
                anchor={strip ? 'middle' : 'top'}>
                {`of ${sum(target)}\n${reached ? 'Goal reached!' : `${sum(target - current)} to go`}`}
              </FitText>
            </Words>
          </Split>
        );
      }}
    </Frame>
  );
}
