import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FitText } from '../kit/FitText';
import { panel, Row } from '../kit/Flex';
import { PageMarks } from '../kit/PageMarks';
import { itemAt, useTurn } from '../kit/paging';
import { paint } from '../kit/themes';
import { formatDate, formatTimeOfDay, wallClock } from '../kit/time';
import type { Config } from './app';
import type { Warnings } from './source';

export default function PublicWarningsView(view: ViewProps<Config, Warnings>): VNode {
  const { config, data, now } = view;
  const turn = useTurn(view, 15);
  const inForce =
    data?.warnings.filter(({ from, until }) => from <= now && now < (until ?? Infinity)) ?? [];
  const shown = itemAt(inForce, turn);
  // An all-clear is given only when every message was read.
  const calm = data?.warning ? 'Warnings are unavailable' : 'No warnings in force';
  const end = shown?.until ? wallClock(shown.until, view.timeZone) : null;
  const until =
    end &&
    `Until ${formatDate(end.date, 'short')} ${formatTimeOfDay(end.time, config.hour_format)}`;

  return (
    <FetchedFrame view={view} staleAfterS={300} hideAfterS={900} empty={!shown && calm}>
      {(box) => {
        if (!shown) return null;
        const { unit } = box;
        const grave = shown.severity === 'Severe' || shown.severity === 'Extreme';
        const band = { ...panel(box, 1), background: paint(grave ? 'bad' : 'warn') };
        return (
          <>
            <Row
              size={Math.min(unit * 15, box.height * 0.4)}
              gap={unit * 2}
              style={{ ...band, padding: `0 ${unit * 3}px` }}>
              <FitText max={unit * 7} bold tone="ground">
                {shown.severity === 'Unknown' ? 'Warning' : `${shown.severity} warning`}
              </FitText>
              <FitText max={unit * 4.5} bold tone="ground" align="right">
                {until}
              </FitText>
            </Row>
            <FitText max={unit * 13} bold>
              {shown.headline}
              {box.height > unit * 40 && (
                <div style={{ fontSize: '0.55em', fontWeight: 400, lineHeight: 1.3 }}>
                  <div style={{ margin: '0.5em 0', color: paint('accent') }}>{shown.area}</div>
                  {shown.advice}
                </div>
              )}
            </FitText>
            <PageMarks box={box} turn={turn} count={inForce.length} />
          </>
        );
      }}
    </FetchedFrame>
  );
}
