import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { Drawing } from '../kit/Drawing';
import { FitText } from '../kit/FitText';
import { Column, Row, Split } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { Meter } from '../kit/Meter';
import { paint } from '../kit/themes';
import type { Config } from './app';

/** The step under way, with the seconds it has left. Each showing begins at the first step. */
function stepAt(steps: Config['steps'], elapsed: number) {
  let into = elapsed % steps.reduce((total, { seconds }) => total + seconds, 0);
  for (const [index, step] of steps.entries()) {
    if (into < step.seconds) return { ...step, index, left: step.seconds - into };
    into -= step.seconds;
  }
  throw new RangeError('There are no steps');
}

export default function SafetyStepsView(view: ViewProps<Config>): VNode {
  const { heading, steps } = view.config;
  const step = stepAt(steps, Math.floor(Math.max(0, view.now - view.shownAt) / 1000));
  return (
    <Frame view={view} title={heading} aside={`Step ${step.index + 1} of ${steps.length}`}>
      {(box) => {
        const portrait = box.shape === 'portrait';
        return [
          <Split box={box} gap={box.unit * 6} style={{ paddingBottom: box.height * 0.05 }}>
            <Drawing
              size={Math.min(
                box.height * 0.8,
                box.width * (portrait ? 0.6 : 0.28),
                portrait ? box.height * 0.4 : Infinity,
              )}
              style={{ marginTop: portrait ? box.height * 0.08 : 0 }}
              viewBox="-50 -50 100 100">
              <circle r={50} style={{ fill: paint('accent') }} />
              <text
                dy="0.35em"
                text-anchor="middle"
                font-size={58}
                font-weight={700}
                style={{ fill: paint('ground') }}>
                {step.index + 1}
              </text>
            </Drawing>
            <FitText max={box.unit * 13} bold align={portrait ? 'center' : 'left'}>
              {step.text}
              <div style={{ fontSize: '0.5em', marginTop: '0.4em', color: paint('muted') }}>
                {step.left} s
              </div>
            </FitText>
          </Split>,
          <Row size={box.unit * 2} gap={box.unit}>
            {steps.map((_, index) => (
              <Column>
                <Meter
                  size={box.unit * 2}
                  fraction={step.index - index + 1 - (step.left - 1) / step.seconds}
                />
              </Column>
            ))}
          </Row>,
        ];
      }}
    </Frame>
  );
}
