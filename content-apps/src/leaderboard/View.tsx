import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FitText } from '../kit/FitText';
import { RowList } from '../kit/RowList';
import type { Config } from './app';
import type { Standings } from './source';

export default function LeaderboardView(view: ViewProps<Config, Standings>): VNode {
  return (
    <FetchedFrame
      view={view}
      title={view.config.heading}
      empty={!view.data?.standings.length && 'No scores yet'}>
      {(box, { standings }) => (
        <RowList view={view} box={box} items={standings} rowUnits={12} columnUnits={75}>
          {({ place, name, written }, { text }) => {
            const tied = standings.filter((other) => other.place === place).length > 1;
            const podium = place <= 3;
            return (
              <>
                <FitText size={text * 1.6} max={text} bold line tone={podium ? 'accent' : 'muted'}>
                  {tied ? `${place}=` : place}
                </FitText>
                <FitText grow={1.2} max={text} bold={podium}>
                  {name}
                </FitText>
                <FitText max={text} bold line align="right" tone={podium ? 'accent' : 'ink'}>
                  {written}
                </FitText>
              </>
            );
          }}
        </RowList>
      )}
    </FetchedFrame>
  );
}
