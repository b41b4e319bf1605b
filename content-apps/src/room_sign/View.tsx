import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import type { CalendarData, LocalEvent } from '../fetched/moments';
import { useUpcoming } from '../fetched/useUpcoming';
import { FitText } from '../kit/FitText';
import { Column, panel, Split } from '../kit/Flex';
import { paint } from '../kit/themes';
import { formatDay, formatTimeOfDay, wallClock } from '../kit/time';
import type { Config } from './app';

/** When the room is next free: meetings that touch or overlap count as one. */
function freeFrom(current: LocalEvent, events: LocalEvent[]): string {
  return events.reduce(
    (end, { from, until }) => (from <= end && until > end ? until : end),
    current.until,
  );
}

export default function RoomSignView(view: ViewProps<Config, CalendarData>): VNode {
  const { config } = view;
  const clock = wallClock(view.now, view.timeZone);
  const events = useUpcoming(view);
  const current = events.find(({ started }) => started);
  const next = events.find(({ started }) => !started);
  const when = (wall: string) => {
    const time = formatTimeOfDay(wall.slice(11), config.hour_format);
    return wall.startsWith(clock.date)
      ? time
      : `${formatDay(wall.slice(0, 10), clock.date)} ${time}`;
  };
  const change = current ? freeFrom(current, events) : next?.from;
  const until =
    change && (current || change.startsWith(clock.date))
      ? `until ${when(change)}`
      : 'for the rest of today';
  const details = [
    current && { label: 'Now', title: current.title },
    next && { label: `Next · ${when(next.from)}`, title: next.title },
  ].filter((detail) => detail !== undefined);

  return (
    <FetchedFrame
      view={view}
      title={config.room}
      aside={formatTimeOfDay(clock.time, config.hour_format)}
      staleAfterS={900}>
      {(box) => (
        <Split box={box}>
          <FitText
            bold
            align="center"
            tone="ground"
            max={box.unit * 26}
            style={{ ...panel(box, 2), background: paint(current ? 'bad' : 'good') }}>
            {current ? 'Busy' : 'Free'}
            <div style={{ fontSize: '0.32em' }}>{until}</div>
          </FitText>
          {details.length > 0 && (
            <Column gap={box.unit * 3}>
              {details.slice(box.height < box.unit * 60 ? -1 : 0).map(({ label, title }) => (
                <Column style={panel(box, 2)}>
                  <FitText max={box.unit * 8} bold>
                    <div style={{ fontSize: '0.65em', color: paint('accent') }}>{label}</div>
                    {title ?? 'Booked'}
                  </FitText>
                </Column>
              ))}
            </Column>
          )}
        </Split>
      )}
    </FetchedFrame>
  );
}
