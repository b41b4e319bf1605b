import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Stack } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { Meter } from '../kit/Meter';
import { counted, formatNumber } from '../kit/numbers';
import { daysBetween } from '../kit/time';
import type { Config } from './app';

function recordLine(days: number, record: number): string {
  if (days > record) return `A new record! The last was ${counted(record, 'day')}`;
  return days === record ? 'Level with our record' : `Our record is ${counted(record, 'day')}`;
}

export default function DaysSinceView(view: ViewProps<Config>): VNode {
  const { event, date, record } = view.config;
  const days = Math.max(0, daysBetween(date, localDate(view.now, view.timeZone)));
  return (
    <Frame view={view}>
      {(box) => (
        <Stack box={box}>
          <FitText grow={box.shape === 'strip' ? 1 : 5} bold line tone="accent" align="center">
            {formatNumber(days)}
          </FitText>
          <FitText grow={2} max={box.unit * 9} bold align="center">
            {days === 1 ? 'day' : 'days'} since {event}
          </FitText>
          {record > 0 && (
            <Column
              grow={1.5}
              gap={box.unit}
              style={{ padding: box.shape === 'strip' ? 0 : '0 10%' }}>
              {box.shape !== 'strip' && <Meter size={box.unit * 1.6} fraction={days / record} />}
              <FitText max={box.unit * 5.5} tone="muted" align="center">
                {recordLine(days, record)}
              </FitText>
            </Column>
          )}
        </Stack>
      )}
    </Frame>
  );
}
