import { MINUTE_MS, addDays } from '@signage/core/schedules/calendar';
import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row, Split } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { paint } from '../kit/themes';
import { formatDate, formatTime } from '../kit/time';
import type { Config } from './app';
import { timetable } from './timetable';

export default function PrayerTimesView(view: ViewProps<Config>): VNode {
  const { config, now } = view;
  const zone = config.city.time_zone;
  const date = localDate(now, zone);
  const days = useMemo(
    () => [-1, 0, 1].map((ahead) => timetable(config, addDays(date, ahead))),
    [config, date],
  );
  const next = days.flat().find(({ name, at }) => at > now && name !== 'Sunrise');
  const minutes = next ? Math.ceil((next.at - now) / MINUTE_MS) : 0;

  return (
    <Frame view={view} title={config.city.name} aside={formatDate(date, 'short')}>
      {(box) => {
        const strip = box.shape === 'strip';
        const [Table, Entry] = strip ? [Row, Column] : [Column, Row];
        return (
          <Split box={box}>
            <FitText
              grow={{ portrait: 0.45, landscape: 0.9, strip: 0.25 }[box.shape]}
              max={box.unit * 18}
              line
              align="center">
              <b style={{ color: paint('accent') }}>{next?.name}</b>
              <div style={{ fontSize: '0.45em' }}>
                in {minutes >= 60 && `${Math.floor(minutes / 60)} h `}
                {minutes % 60} min
              </div>
            </FitText>
            <Table>
              {days[1]?.map((prayer) => {
                const coming = prayer === next;
                const text = {
                  max: box.unit * 7,
                  line: true,
                  bold: coming,
                  tone: coming ? 'ground' : prayer.at <= now ? 'muted' : 'ink',
                } as const;
                return (
                  <Entry
                    style={{
                      padding: `0 ${box.unit * 3}px`,
                      borderRadius: box.unit * 1.5,
                      background: coming ? paint('accent') : 'none',
                    }}>
                    <FitText {...text} align={strip ? 'center' : 'left'}>
                      {prayer.name}
                    </FitText>
                    <FitText {...text} align={strip ? 'center' : 'right'}>
                      {formatTime(prayer.at, zone, config.hour_format)}
                    </FitText>
                  </Entry>
                );
              })}
            </Table>
          </Split>
        );
      }}
    </Frame>
  );
}
