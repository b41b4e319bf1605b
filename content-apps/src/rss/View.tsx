import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { ago } from '../kit/age';
import { FitText } from '../kit/FitText';
import { RowList } from '../kit/RowList';
import { Ticker } from '../kit/Ticker';
import type { Config } from './app';
import type { Headlines } from './source';

export default function RssView(view: ViewProps<Config, Headlines>): VNode {
  const { config, data } = view;
  return (
    <FetchedFrame
      view={view}
      title={config.heading || data?.title}
      empty={!data?.items.length && 'No headlines at the moment'}>
      {(box, { items }) =>
        config.style === 'ticker' ? (
          <Ticker box={box} messages={items.map(({ title }) => title)} />
        ) : (
          <RowList
            view={view}
            box={box}
            items={items}
            rowUnits={box.shape === 'portrait' ? 22 : 14}
            seconds={12}>
            {({ title, at }, row) => (
              <>
                <FitText grow={5} max={Math.min(row.text, box.unit * 6)}>
                  {title}
                </FitText>
                {at && row.width > box.unit * 130 && (
                  <FitText max={row.text * 0.55} tone="accent" align="right">
                    {ago(at, view.now)}
                  </FitText>
                )}
              </>
            )}
          </RowList>
        )
      }
    </FetchedFrame>
  );
}
