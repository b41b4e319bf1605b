import { MINUTE_MS } from '@signage/core/schedules/calendar';
import { localDate, offsetAt } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { Dial } from '../kit/Dial';
import { FitText } from '../kit/FitText';
import { Column } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { twoDigits } from '../kit/numbers';
import { Tiles } from '../kit/Tiles';
import { daysBetween, formatDate, formatTimeOfDay, wallClock } from '../kit/time';
import type { Config } from './app';

/** "Tomorrow, +5:30 h": how a place's clock stands to the one here. */
function difference(now: number, there: string, here: string): string {
  const minutes = (offsetAt(now, there) - offsetAt(now, here)) / MINUTE_MS;
  if (minutes === 0) return 'Same time as here';
  const date = localDate(now, there);
  const day = ['Yesterday', 'Today', 'Tomorrow'][daysBetween(localDate(now, here), date) + 1];
  const apart = Math.abs(minutes);
  const hours = `${Math.floor(apart / 60)}${apart % 60 ? `:${twoDigits(apart % 60)}` : ''}`;
  return `${day ?? formatDate(date, 'weekday')}, ${minutes > 0 ? '+' : '−'}${hours} h`;
}

export default function WorldClocksView(view: ViewProps<Config>): VNode {
  const { config, now } = view;
  return (
    <Frame view={view}>
      {(box) => (
        <Tiles view={view} box={box} items={config.places} least={[30, 42]}>
          {({ label, time_zone }) => {
            const clock = wallClock(now, time_zone);
            return (
              <Column
                gap={box.unit * 0.5}
                style={{ padding: box.shape === 'strip' ? 0 : '6%', justifyContent: 'center' }}>
                {box.height > box.unit * 35 && (
                  <Dial
                    grow={5}
                    style={{ maxHeight: box.unit * 42, marginBottom: box.unit * 2 }}
                    clock={clock}
                    light={clock.hour >= 6 && clock.hour < 18}
                  />
                )}
                <FitText style={{ maxHeight: box.unit * 8 }} max={box.unit * 6} align="center">
                  {label}
                </FitText>
                <FitText grow={1.6} style={{ maxHeight: box.unit * 13 }} bold line align="center">
                  {formatTimeOfDay(clock.time, config.hour_format)}
                </FitText>
                <FitText
                  grow={0.8}
                  style={{ maxHeight: box.unit * 6 }}
                  max={box.unit * 4}
                  line
                  tone="accent"
                  align="center">
                  {difference(now, time_zone, view.timeZone)}
                </FitText>
              </Column>
            );
          }}
        </Tiles>
      )}
    </Frame>
  );
}
