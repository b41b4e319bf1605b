import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import type { CalendarData, LocalEvent } from '../fetched/moments';
import { useUpcoming } from '../fetched/useUpcoming';
import { FitText } from '../kit/FitText';
import { RowList } from '../kit/RowList';
import { paint } from '../kit/themes';
import { addDays, formatDate, formatDay, formatTimeOfDay, wallClock } from '../kit/time';
import type { Config } from './app';

const UNDER = { fontSize: '0.72em', fontWeight: 400, color: paint('muted') };

export default function AgendaView(view: ViewProps<Config, CalendarData>): VNode {
  const { config } = view;
  const today = wallClock(view.now, view.timeZone).date;
  const horizon = addDays(today, config.days);
  const events = useUpcoming(view).filter(({ from }) => from < horizon);
  const timeOf = ({ all_day, started, from }: LocalEvent) => {
    if (all_day) return 'All day';
    return started ? 'Now' : formatTimeOfDay(from.slice(11), config.hour_format);
  };

  return (
    <FetchedFrame
      view={view}
      title={config.heading}
      aside={formatDate(today, 'short')}
      empty={!events.length && 'Nothing is planned'}>
      {(box) => (
        <RowList view={view} box={box} items={events} rowUnits={14}>
          {(event, { text }) => (
            <>
              <FitText
                size={text * 4.2}
                max={text * 0.9}
                line
                bold
                tone={event.started ? 'good' : 'accent'}>
                {timeOf(event)}
                <div style={UNDER}>
                  {formatDay(event.started ? today : event.from.slice(0, 10), today)}
                </div>
              </FitText>
              <FitText max={text * 0.9} bold>
                {event.title ?? 'Private'}
                <div style={UNDER}>{event.place}</div>
              </FitText>
            </>
          )}
        </RowList>
      )}
    </FetchedFrame>
  );
}
