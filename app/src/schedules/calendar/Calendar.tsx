// A day, a week or a month of what plays.
import { minuteOf } from '@signage/core/schedules/calendar';
import type { WallTime } from '@signage/core/schedules/wallClock';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { NotLoaded } from '../../components/NotLoaded';
import { useTheme } from '../../theme';
import { CalendarNotes } from './CalendarNotes';
import { DateBar } from './DateBar';
import { DayColumn } from './DayColumn';
import { layOut, NO_DAY, type CalendarDay } from './days';
import type { CalendarTaps } from './grid';
import { HourGrid } from './HourGrid';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { datesOf, type Span } from './spans';
import { tintsFor } from './tints';
import type { TimelineQuery } from './useTimeline';
import { WeekHeader } from './WeekHeader';

type Props = CalendarTaps & {
  span: Span;
  date: string;
  now: WallTime;
  preview: TimelineQuery;
  /** The time to bring into view. Now, unless given. */
  focus?: string;
  onDate: (date: string) => void;
  onOpenDay: (date: string) => void;
};

const MORNING = 6 * 60;
const SHORT_WINDOW = 700;

/** The working day from its start, unless that would leave the focus out of view. */
function openingMinute(focus: number, windowHeight: number): number {
  const lead = (windowHeight < SHORT_WINDOW ? 2 : 7) * 60;
  const minute = Math.max(0, Math.min(focus - 60, Math.max(MORNING, focus - lead)));
  // Blocks mostly start on the hour, so this does not cut through their names.
  return minute - (minute % 60);
}

export function Calendar(props: Props): ReactElement {
  const { span, date, now, preview, focus = now.time, onDate, onOpenDay, ...taps } = props;
  const theme = useTheme();
  const { height } = useWindowDimensions();
  const { data } = preview;
  const days = useMemo(() => (data ? layOut(data) : new Map<string, CalendarDay>()), [data]);
  const tintOf = useMemo(() => tintsFor(data ?? { rules: [] }, theme), [data, theme]);
  const dates = datesOf(date, span);
  const shown = dates.map((each) => days.get(each) ?? NO_DAY);
  const bar = <DateBar span={span} date={date} today={now.date} onChange={onDate} />;

  // While it loads, the empty grid stays, so that stepping through weeks keeps the scroll.
  if (!data && (preview.isPaused || preview.error)) {
    return (
      <>
        {bar}
        <NotLoaded query={preview} />
      </>
    );
  }
  return (
    <>
      {bar}
      <CalendarNotes days={shown} differingScreens={data?.differing_screens ?? 0} />
      {span !== 'day' && <Legend days={shown} tintOf={tintOf} />}
      {span === 'week' && <WeekHeader dates={dates} today={now.date} onOpenDay={onOpenDay} />}
      {span === 'month' ? (
        <MonthGrid date={date} today={now.date} days={days} tintOf={tintOf} onOpenDay={onOpenDay} />
      ) : (
        <HourGrid openAt={openingMinute(minuteOf(focus), height)}>
          {dates.map((each, index) => (
            <DayColumn
              key={each}
              {...taps}
              date={each}
              day={shown[index] ?? NO_DAY}
              now={now}
              tintOf={tintOf}
              narrow={span === 'week'}
            />
          ))}
        </HourGrid>
      )}
    </>
  );
}
