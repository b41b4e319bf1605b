import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { Meter } from '../kit/Meter';
import { Notice, OFFLINE_QUEUE } from '../kit/Notice';
import { RowList } from '../kit/RowList';
import type { Config } from './app';

function formatWait(minutes: number): string {
  if (minutes === 0) return 'No wait';
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
}

function toneOf(fractionOfLong: number) {
  if (fractionOfLong >= 1) return 'bad';
  return fractionOfLong >= 0.5 ? 'warn' : 'good';
}

export default function WaitTimesView(view: ViewProps<Config>): VNode {
  const { heading, services, long_minutes } = view.config;
  const longest = Math.max(
    long_minutes,
    ...services.map(({ minutes, closed }) => (closed ? 0 : minutes)),
  );
  return (
    <Frame view={view} title={heading}>
      {(box) =>
        view.online ? (
          <RowList view={view} box={box} items={services} rowUnits={12} columnUnits={75} plain>
            {({ name, minutes, closed }, { text }) => {
              const tone = closed ? 'muted' : toneOf(minutes / long_minutes);
              return (
                <Column style={{ paddingBottom: text * 0.2 }}>
                  <Row gap={text / 2}>
                    <FitText max={text}>{name}</FitText>
                    <FitText size={text * 5.2} max={text} bold line tone={tone} align="right">
                      {closed ? 'Closed' : formatWait(minutes)}
                    </FitText>
                  </Row>
                  <Meter size={text * 0.22} fraction={closed ? 0 : minutes / longest} tone={tone} />
                </Column>
              );
            }}
          </RowList>
        ) : (
          <Notice box={box}>{OFFLINE_QUEUE}</Notice>
        )
      }
    </Frame>
  );
}
