// From yesterday, whose night shift may still be in, to a week ahead.
import { DAY_MINUTES, addDays, dateOf } from '@signage/core/schedules/calendar';
import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { panel } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { Notice } from '../kit/Notice';
import { paint } from '../kit/themes';
import { Tiles } from '../kit/Tiles';
import { formatDay, formatTime, formatTimeOfDay } from '../kit/time';
import { spansOn, wallMinute } from '../kit/weekly';
import type { Config } from './app';

const DAYS_AHEAD = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

export default function OnDutyView(view: ViewProps<Config>): VNode {
  const { heading, shifts, hour_format } = view.config;
  const today = localDate(view.now, view.timeZone);
  const minute = wallMinute(view.now, view.timeZone);
  const rota = DAYS_AHEAD.flatMap((ahead) => spansOn(addDays(today, ahead), shifts));
  const present = rota.filter(({ start, end }) => start <= minute && minute < end);
  const next = rota.find(({ start }) => start > minute);

  return (
    <Frame view={view} title={heading} aside={formatTime(view.now, view.timeZone, hour_format)}>
      {(box) =>
        present.length === 0 && next ? (
          <Notice box={box}>
            {`Nobody is on duty\nNext: ${next.name}, ${formatDay(dateOf(Math.floor(next.start / DAY_MINUTES)), today, 'weekday')} ${formatTimeOfDay(next.from, hour_format)}`}
          </Notice>
        ) : (
          <Tiles view={view} box={box} items={present} least={[60, 20]}>
            {({ name, role, until }) => (
              <FitText max={box.unit * 9} style={{ ...panel(box, 1.5), paddingLeft: box.unit * 5 }}>
                <b>{name}</b>
                <div style={{ fontSize: '0.65em', color: paint('muted') }}>{role}</div>
                <div style={{ fontSize: '0.55em', marginTop: '0.4em', color: paint('good') }}>
                  Until {formatTimeOfDay(until, hour_format)}
                </div>
              </FitText>
            )}
          </Tiles>
        )
      }
    </Frame>
  );
}
