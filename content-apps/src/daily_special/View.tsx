import { addDays } from '@signage/core/schedules/calendar';
import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Stack } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { itemAt } from '../kit/paging';
import { SERIF, paint } from '../kit/themes';
import { daysBetween, formatDate, formatDay, weekdayOf } from '../kit/time';
import type { Config } from './app';

/** The next serving day from `today`, and its dish. Days without service use up no dish. */
function nextSpecial({ dishes, days, starts_on }: Config, today: string) {
  const served = (date: string) => days.includes(weekdayOf(date));
  let date = today < starts_on ? starts_on : today;
  while (!served(date)) date = addDays(date, 1);
  const elapsed = daysBetween(starts_on, date);
  let turn = Math.floor(elapsed / 7) * new Set(days).size;
  for (let day = 0; day < elapsed % 7; day++) if (served(addDays(starts_on, day))) turn++;
  return { date, dish: itemAt(dishes, turn) };
}

export default function DailySpecialView(view: ViewProps<Config>): VNode {
  const today = localDate(view.now, view.timeZone);
  const { date, dish } = nextSpecial(view.config, today);
  const soon = daysBetween(today, date) < 7;
  const label = soon
    ? `${formatDay(date, today, 'weekday')}’s special`
    : `From ${formatDate(date)}`;

  return (
    <Frame view={view} font={SERIF}>
      {(box) => (
        <Column
          style={
            box.shape === 'strip'
              ? {}
              : {
                  border: `${box.unit}px double ${paint('accent')}`,
                  padding: box.height > box.unit * 60 ? box.unit * 6 : box.unit * 2,
                }
          }>
          <Stack box={box}>
            <FitText
              max={box.unit * 7}
              tone="accent"
              align="center"
              style={{ fontStyle: 'italic' }}>
              {label}
            </FitText>
            <FitText grow={2.6} max={box.unit * 18} bold align="center">
              {dish?.name}
            </FitText>
            {dish?.description && (
              <FitText grow={1.3} max={box.unit * 6.5} tone="muted" align="center">
                {dish.description}
              </FitText>
            )}
            {dish?.price && (
              <FitText max={box.unit * 11} bold line tone="accent" align="center">
                {dish.price}
              </FitText>
            )}
          </Stack>
        </Column>
      )}
    </Frame>
  );
}
