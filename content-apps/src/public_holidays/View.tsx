import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Frame } from '../kit/Frame';
import { Notice } from '../kit/Notice';
import { counted } from '../kit/numbers';
import { RowList } from '../kit/RowList';
import { paint } from '../kit/themes';
import { daysBetween, formatDate } from '../kit/time';
import type { Config } from './app';
import type { Holiday } from './source';

const CREDIT = 'Dates: date-holidays, CC BY-SA 4.0';

function distance(today: string, date: string): string {
  const days = Math.max(0, daysBetween(today, date));
  return ['Today', 'Tomorrow'][days] ?? `in ${counted(days, 'day')}`;
}

export default function PublicHolidaysView(view: ViewProps<Config, Holiday[]>): VNode {
  const today = localDate(view.now, view.timeZone);
  const holidays = (view.data ?? [])
    .filter(({ last_date }) => last_date >= today)
    .slice(0, view.config.count);

  return (
    <Frame view={view} title={view.config.heading} footer={CREDIT}>
      {(box) =>
        holidays.length === 0 ? (
          <Notice box={box}>No holidays to show yet</Notice>
        ) : (
          <RowList view={view} box={box} items={holidays} rowUnits={16} columnUnits={80}>
            {({ name, date, last_date }, { text, index }) => [
              <FitText grow={2.4} max={text}>
                <b>{name}</b>
                <div style={{ fontSize: '0.68em', color: paint('muted') }}>
                  {date === last_date
                    ? formatDate(date)
                    : `${formatDate(date, 'short')} to ${formatDate(last_date, 'short')}`}
                </div>
              </FitText>,
              <FitText
                max={text * 0.85}
                bold={index === 0}
                line
                tone={index === 0 ? 'accent' : 'muted'}
                align="right">
                {distance(today, date)}
              </FitText>,
            ]}
          </RowList>
        )
      }
    </Frame>
  );
}
