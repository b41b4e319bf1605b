import { localDate } from '@signage/core/schedules/wallClock';
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Split } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { RowList } from '../kit/RowList';
import { SERIF, paint } from '../kit/themes';
import { formatDate } from '../kit/time';
import type { Config } from './app';

export default function WelcomeBoardView(view: ViewProps<Config>): VNode {
  const today = localDate(view.now, view.timeZone);
  const guests = view.config.guests.filter(({ date = today }) => date === today);
  return (
    <Frame view={view}>
      {(box) => {
        const portrait = box.shape === 'portrait';
        const gap = box.unit * 8;
        const room = portrait
          ? { height: (box.height - gap) * 0.6 }
          : { width: (box.width - gap) * 0.6 };
        // A short list sits in the middle, level with the greeting.
        const height = Math.min(room.height ?? box.height, guests.length * box.unit * 25);
        return (
          <Split box={box} gap={gap}>
            <FitText
              grow={0.4}
              max={box.unit * 24}
              tone="accent"
              align="center"
              style={{ fontFamily: SERIF }}>
              {view.config.greeting}
              <div style={{ fontSize: '0.32em', marginTop: '0.5em', color: paint('muted') }}>
                {formatDate(today)}
              </div>
            </FitText>
            {guests.length > 0 && (
              <Column grow={0.6} style={{ justifyContent: portrait ? 'flex-start' : 'center' }}>
                <Column size={height}>
                  <RowList
                    view={view}
                    box={{ ...box, ...room, height }}
                    items={guests}
                    rowUnits={16}
                    columnUnits={70}>
                    {({ name, detail }, { text }) => (
                      <FitText max={text * 1.1} align={portrait ? 'center' : 'left'}>
                        <b>{name}</b>
                        <div style={{ fontSize: '0.68em', color: paint('muted') }}>{detail}</div>
                      </FitText>
                    )}
                  </RowList>
                </Column>
              </Column>
            )}
          </Split>
        );
      }}
    </Frame>
  );
}
