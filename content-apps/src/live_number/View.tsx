import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FitText } from '../kit/FitText';
import { Stack } from '../kit/Flex';
import type { Tone } from '../kit/themes';
import type { Config } from './app';
import type { Reading } from './source';

/** The level is a word as well as a colour. */
function levelOf(value: number, { worse, warn_at, alert_at }: Config): [Tone, string] {
  const reached = (limit?: number) =>
    limit !== undefined && (worse === 'higher' ? value >= limit : value <= limit);
  const word = worse === 'higher' ? 'high' : 'low';
  if (reached(alert_at)) return ['bad', `Very ${word}`];
  if (reached(warn_at)) return ['warn', `Getting ${word}`];
  return [(warn_at ?? alert_at) === undefined ? 'accent' : 'good', ''];
}

export default function LiveNumberView(view: ViewProps<Config, Reading>): VNode {
  const { config } = view;
  const digits = { minimumFractionDigits: config.decimals, maximumFractionDigits: config.decimals };
  return (
    <FetchedFrame view={view} staleAfterS={120} hideAfterS={config.hide_after_min * 60}>
      {(box, { value }) => {
        const [tone, level] = levelOf(value, config);
        return (
          <Stack box={box}>
            <FitText grow={box.shape === 'strip' ? 3 : 1} max={box.unit * 11} align="center">
              {config.label}
            </FitText>
            <FitText grow={3} bold line align="center" tone={tone}>
              {value.toLocaleString('en-GB', digits)}
              {config.unit && <span style={{ fontSize: '0.35em' }}> {config.unit}</span>}
            </FitText>
            {level && (
              <FitText grow={0.8} max={box.unit * 9} bold align="center" tone={tone}>
                {level}
              </FitText>
            )}
          </Stack>
        );
      }}
    </FetchedFrame>
  );
}
