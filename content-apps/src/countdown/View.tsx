import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row, Stack, panel } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { twoDigits } from '../kit/numbers';
import type { Config } from './app';
import { secondsLeft } from './remaining';

export default function CountdownView(view: ViewProps<Config>): VNode {
  const { config } = view;
  const left = secondsLeft(config, view.now, view.timeZone);
  const parts = [
    { label: 'day', count: Math.floor(left / 86_400) },
    { label: 'hour', count: Math.floor(left / 3600) % 24 },
    { label: 'minute', count: Math.floor(left / 60) % 60 },
    { label: 'second', count: left % 60 },
  ].slice(left < 86_400 ? 1 : 0);

  return (
    <Frame view={view}>
      {(box) => {
        if (left === 0)
          return (
            <FitText max={box.unit * 22} bold align="center">
              {config.message}
            </FitText>
          );
        const strip = box.shape === 'strip';
        const Figures = box.height > box.width * 1.3 ? Column : Row;
        const Tile = strip ? Row : Column;
        return (
          <Stack box={box} gap={box.unit * 4} style={{ margin: 0 }}>
            {config.heading && (
              <FitText max={box.unit * 12} bold align="center">
                {config.heading}
              </FitText>
            )}
            <Figures grow={Figures === Row ? 2 : 5} gap={box.unit * 2.5}>
              {parts.map(({ label, count }) => (
                <Tile gap={box.unit} style={panel(box, strip ? 1 : 3)}>
                  <FitText grow={strip ? 1 : 4} bold line tone="accent" align="center">
                    {twoDigits(count)}
                  </FitText>
                  <FitText max={box.unit * 5.5} line tone="muted" align="center">
                    {count === 1 ? label : `${label}s`}
                  </FitText>
                </Tile>
              ))}
            </Figures>
          </Stack>
        );
      }}
    </Frame>
  );
}
