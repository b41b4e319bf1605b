import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FetchedFrame } from '../fetched/FetchedFrame';
import { FitText } from '../kit/FitText';
import { RowList } from '../kit/RowList';
import { formatDate } from '../kit/time';
import type { Config } from './app';
import type { Rates } from './source';

const figures = new Intl.NumberFormat('en-GB', {
  minimumSignificantDigits: 5,
  maximumSignificantDigits: 5,
});

export default function ExchangeRatesView(view: ViewProps<Config, Rates>): VNode {
  const { config, data } = view;
  const credit = data ? `For 1 ${data.base}, on ${formatDate(data.date, 'full')}` : undefined;
  return (
    <FetchedFrame
      view={view}
      title={config.heading}
      aside={data ? `1 ${data.base} buys` : undefined}
      credit={credit}
      staleAfterS={86_400}>
      {(box, { rates }) => (
        <RowList view={view} box={box} items={rates} rowUnits={15} columnUnits={60}>
          {({ code, rate }, { height }) => {
            const max = Math.min(height * 0.55, box.unit * 10);
            return (
              <>
                <FitText max={max} bold line tone="accent">
                  {code}
                </FitText>
                <FitText
                  grow={2}
                  max={max}
                  bold
                  line
                  align={box.shape === 'strip' ? 'left' : 'right'}>
                  {figures.format(rate)}
                </FitText>
              </>
            );
          }}
        </RowList>
      )}
    </FetchedFrame>
  );
}
