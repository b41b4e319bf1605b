import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FitText } from '../kit/FitText';
import { Column, panel, Row } from '../kit/Flex';
import { paint } from '../kit/themes';
import { formatDate, wallClock } from '../kit/time';
import type { Config } from './app';
import { SKIES, type Forecast } from './forecast';
import { SkyIcon } from './SkyIcon';

// Far ahead, a forecast may have only one step in six hours.
const LONGEST_STEP_MS = 6 * 3_600_000;

export default function WeatherView(view: ViewProps<Config, Forecast>): VNode {
  const { config, data, now } = view;
  const degrees = (celsius: number) =>
    `${Math.round(config.units === 'celsius' ? celsius : celsius * 1.8 + 32)}°`;
  const near = data?.hours.filter(({ at }) => Math.abs(at - now) < LONGEST_STEP_MS) ?? [];
  const current = near.filter(({ at }) => at <= now).pop() ?? near[0];
  const today = wallClock(now, config.city.time_zone).date;
  const days = data?.days.filter(({ date }) => date > today).slice(0, 5) ?? [];

  return (
    <FetchedFrame
      view={view}
      credit={data?.credit}
      staleAfterS={3 * 3600}
      empty={!current && 'The forecast is out of date'}>
      {(box) => {
        const { unit } = box;
        const upright = box.height > box.width * 1.2;
        const [Days, DayCard] = upright ? [Column, Row] : [Row, Column];
        return (
          current && (
            <Column gap={unit * 3}>
              <Row grow={upright ? 0.45 : 1.15} gap={unit * 3}>
                <SkyIcon
                  grow={box.shape === 'strip' ? 0.4 : 1}
                  sky={current.sky}
                  night={current.night}
                />
                <FitText grow={1.2} bold line align="center">
                  {degrees(current.celsius)}
                </FitText>
                <FitText grow={1.5} max={unit * 12} bold>
                  {config.city.name}
                  <div style={{ fontSize: '0.6em', fontWeight: 400 }}>{SKIES[current.sky]}</div>
                </FitText>
              </Row>
              {box.height > unit * 50 && days.length > 0 && (
                <Days gap={unit * 2}>
                  {days.map((day) => (
                    <DayCard gap={unit} style={panel(box, 2)}>
                      <FitText max={unit * 6} line align="center">
                        {formatDate(day.date, 'weekday').slice(0, 3)}
                      </FitText>
                      <SkyIcon grow={upright ? 1 : 2} sky={day.sky} />
                      <FitText max={unit * 6.5} line bold align="center">
                        {degrees(day.high)}{' '}
                        <span style={{ color: paint('muted'), fontWeight: 400 }}>
                          {degrees(day.low)}
                        </span>
                      </FitText>
                    </DayCard>
                  ))}
                </Days>
              )}
            </Column>
          )
        );
      }}
    </FetchedFrame>
  );
}
