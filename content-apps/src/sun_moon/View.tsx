import { instantAt, localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import { getMoonIllumination, getTimes } from 'suncalc';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row, Split, panel } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { paint } from '../kit/themes';
import { formatDate, formatTime } from '../kit/time';
import type { Config } from './app';
import { Moon, SunArc } from './Sky';

function phaseName(lit: number, waxing: boolean): string {
  if (lit < 0.01) return 'New moon';
  if (lit > 0.99) return 'Full moon';
  if (Math.abs(lit - 0.5) < 0.06) return waxing ? 'First quarter' : 'Last quarter';
  return `${waxing ? 'Waxing' : 'Waning'} ${lit < 0.5 ? 'crescent' : 'gibbous'}`;
}

export default function SunMoonView(view: ViewProps<Config>): VNode {
  const { city, hour_format } = view.config;
  const date = localDate(view.now, city.time_zone);
  const noon = new Date(instantAt({ date, time: '12:00' }, city.time_zone));
  const { sunrise, sunset, alwaysUp } = getTimes(noon, city.latitude, city.longitude);
  const { fraction, waxing } = getMoonIllumination(new Date(view.now));
  const time = (instant: Date) => formatTime(instant.getTime(), city.time_zone, hour_format);

  let sunFacts = [['All day', alwaysUp ? 'Midnight sun' : 'Polar night']];
  let progress = alwaysUp ? 0.5 : -1;
  if (sunrise && sunset) {
    sunFacts = [
      ['Sunrise', time(sunrise)],
      ['Sunset', time(sunset)],
    ];
    progress = (view.now - sunrise.getTime()) / (sunset.getTime() - sunrise.getTime());
  }

  return (
    <Frame view={view} title={city.name} aside={formatDate(date, 'short')}>
      {(box) => {
        const strip = box.shape === 'strip';
        const Card = strip ? Row : Column;
        const fact = ([label, value]: string[]) => (
          <FitText max={box.unit * 11} line align="center">
            <div style={{ fontSize: '0.55em', color: paint('muted') }}>{label}</div>
            <b>{value}</b>
          </FitText>
        );
        return (
          <Split box={box} gap={box.unit * 3}>
            <Card grow={1.3} style={panel(box, strip ? 1 : 3)}>
              <SunArc progress={progress >= 0 && progress <= 1 ? progress : null} />
              <Row grow={strip ? 4 : 1} gap={box.unit * 2}>
                {sunFacts.map(fact)}
              </Row>
            </Card>
            <Card style={panel(box, strip ? 1 : 3)}>
              {/* South of the equator, the moon waxes from the left. */}
              <Moon lit={fraction} litOnRight={waxing === city.latitude >= 0} />
              <Row grow={strip ? 4 : 1}>
                {fact([`${Math.round(fraction * 100)}% lit`, phaseName(fraction, waxing)])}
              </Row>
            </Card>
          </Split>
        );
      }}
    </Frame>
  );
}
