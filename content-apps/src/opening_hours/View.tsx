import { DAY_MINUTES, addDays, dateOf, timeOf } from '@signage/core/schedules/calendar';
import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row, Split, panel } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { paint } from '../kit/themes';
import { WEEKDAYS, formatDate, formatTimeOfDay } from '../kit/time';
import { wallMinute } from '../kit/weekly';
import type { Config } from './app';
import { hoursOn, statusAt } from './hours';

const timeAt = (minute: number, { hour_format }: Config) =>
  formatTimeOfDay(timeOf(minute % DAY_MINUTES), hour_format);

function nextChange(config: Config, minute: number, open: boolean, changesAt: number): string {
  const day = Math.floor(changesAt / DAY_MINUTES);
  const ahead = day - Math.floor(minute / DAY_MINUTES);
  const time = timeAt(changesAt, config);
  const when =
    ['today', 'tomorrow'][ahead] ?? formatDate(dateOf(day), ahead < 7 ? 'weekday' : 'long');
  if (!open) return `Opens ${when} at ${time}`;
  return changesAt - minute < DAY_MINUTES ? `until ${time}` : `until ${when} at ${time}`;
}

function dayLine(config: Config, date: string): string {
  const spans = hoursOn(config, date).map(({ start, end }) =>
    end - start === DAY_MINUTES && start % DAY_MINUTES === 0
      ? 'Open all day'
      : `${timeAt(start, config)} – ${timeAt(end, config)}`,
  );
  return spans.join('\n') || 'Closed';
}

export default function OpeningHoursView(view: ViewProps<Config>): VNode {
  const { config } = view;
  const minute = wallMinute(view.now, view.timeZone);
  const { open, changesAt } = statusAt(config, minute);
  const today = localDate(view.now, view.timeZone);
  const week = WEEKDAYS.map((_, ahead) => addDays(today, ahead));

  return (
    <Frame view={view}>
      {(box) => {
        // A small zone has room for the answer alone.
        const roomy = Math.min(box.width, box.height) > box.unit * 65;
        const Status = box.shape === 'strip' ? Row : Column;
        return (
          <Split box={box} gap={box.unit * 6}>
            <Status grow={box.shape === 'portrait' ? 0.55 : 0.8} style={roomy ? panel(box, 5) : {}}>
              <FitText
                grow={1.3}
                max={box.unit * 24}
                bold
                line
                tone={open ? 'good' : 'bad'}
                align="center"
                anchor={Status === Row ? 'middle' : 'bottom'}>
                {open ? 'Open' : 'Closed'}
              </FitText>
              {changesAt !== null && (
                <FitText
                  max={box.unit * (roomy ? 8 : 12)}
                  align="center"
                  anchor={Status === Row ? 'middle' : 'top'}>
                  {nextChange(config, minute, open, changesAt)}
                </FitText>
              )}
            </Status>
            {roomy && (
              <Column>
                {week.map((date) => {
                  const note = config.exceptions.find((each) => each.date === date)?.note;
                  const text = {
                    max: box.unit * 5.5,
                    bold: date === today,
                    tone: date === today ? 'accent' : 'ink',
                  } as const;
                  return (
                    <Row gap={box.unit * 2}>
                      <FitText {...text}>
                        {date === today ? 'Today' : formatDate(date, 'weekday')}
                        {note && (
                          <div style={{ fontSize: '0.65em', color: paint('warn') }}>{note}</div>
                        )}
                      </FitText>
                      <FitText {...text} grow={1.4} line align="right">
                        {dayLine(config, date)}
                      </FitText>
                    </Row>
                  );
                })}
              </Column>
            )}
          </Split>
        );
      }}
    </Frame>
  );
}
