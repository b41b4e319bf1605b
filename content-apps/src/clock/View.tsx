import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { Dial } from '../kit/Dial';
import { FitText } from '../kit/FitText';
import { Stack } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { twoDigits } from '../kit/numbers';
import { formatDate, formatTimeOfDay, wallClock } from '../kit/time';
import type { Config } from './app';

export default function ClockView(view: ViewProps<Config>): VNode {
  const { config } = view;
  const clock = wallClock(view.now, view.timeZone);
  const time = config.show_seconds ? `${clock.time}:${twoDigits(clock.second)}` : clock.time;
  const [digits, period] = formatTimeOfDay(time, config.hour_format).split(' ');
  const digital = config.face === 'digital';

  return (
    <Frame view={view}>
      {(box) => (
        <Stack
          box={box}
          style={{
            paddingTop:
              digital && config.show_date && box.shape === 'landscape' ? box.height * 0.08 : 0,
          }}>
          {digital ? (
            <FitText
              grow={2}
              bold
              line
              align="center"
              anchor={config.show_date ? 'bottom' : 'middle'}>
              {digits}
              {period && <span style={{ fontSize: '0.3em' }}> {period}</span>}
            </FitText>
          ) : (
            <Dial grow={5} clock={clock} seconds={config.show_seconds} />
          )}
          {config.show_date && (
            <FitText
              grow={box.shape === 'strip' ? 4 : 1}
              max={box.unit * 11}
              line
              tone="accent"
              align="center"
              anchor={digital && box.shape !== 'strip' ? 'top' : 'middle'}>
              {formatDate(clock.date)}
            </FitText>
          )}
        </Stack>
      )}
    </Frame>
  );
}
