import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Stack } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { PageMarks } from '../kit/PageMarks';
import { itemAt, useTurn } from '../kit/paging';
import { SERIF } from '../kit/themes';
import type { Config } from './app';

export default function TestimonialsView(view: ViewProps<Config>): VNode {
  const { quotes, seconds } = view.config;
  const turn = useTurn(view, seconds);
  const quote = itemAt(quotes, turn);
  // Quotes are often pasted with their own quotation marks.
  const text = quote?.text.replace(/^["“]([^"“”]*)["”]$/, '$1');

  return (
    <Frame view={view}>
      {(box) => [
        <Stack box={box}>
          {quote?.stars && (
            <FitText max={box.unit * 11} line tone="accent" align="center">
              {'★'.repeat(quote.stars) + '☆'.repeat(5 - quote.stars)}
            </FitText>
          )}
          <FitText
            grow={4}
            max={box.unit * 12}
            align="center"
            style={{ fontFamily: SERIF, fontStyle: 'italic', margin: '0 4%' }}>
            “{text}”
          </FitText>
          {quote?.author && (
            <FitText max={box.unit * 5.5} bold tone="muted" align="center">
              {quote.author}
            </FitText>
          )}
        </Stack>,
        <PageMarks box={box} turn={turn} count={quotes.length} />,
      ]}
    </Frame>
  );
}
