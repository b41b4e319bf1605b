import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FitText } from '../kit/FitText';
import { RowList } from '../kit/RowList';
import { paint } from '../kit/themes';
import type { Config } from './app';
import type { Stations } from './source';

function Count({ count, noun, text }: { count: number | null; noun: string; text: number }): VNode {
  return (
    <FitText
      size={text * 2.6}
      max={text * 1.3}
      bold
      line
      align="center"
      tone={count === 0 ? 'bad' : 'accent'}>
      {count ?? '–'}
      <div style={{ fontSize: '0.45em', fontWeight: 400, color: paint('muted') }}>
        {count === 1 ? noun : `${noun}s`}
      </div>
    </FitText>
  );
}

export default function BikeShareView(view: ViewProps<Config, Stations>): VNode {
  return (
    <FetchedFrame view={view} title={view.config.heading} staleAfterS={300} hideAfterS={900}>
      {(box, { stations }) => (
        <RowList view={view} box={box} items={stations} rowUnits={16}>
          {({ name, bikes, docks }, { text }) => (
            <>
              <FitText max={text}>{name}</FitText>
              {bikes === null && !docks ? (
                <FitText size={text * 5.7} max={text * 0.8} tone="muted" align="center">
                  Closed
                </FitText>
              ) : (
                [
                  <Count count={bikes} noun="bike" text={text} />,
                  <Count count={docks} noun="dock" text={text} />,
                ]
              )}
            </>
          )}
        </RowList>
      )}
    </FetchedFrame>
  );
}
