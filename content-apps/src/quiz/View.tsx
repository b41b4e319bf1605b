import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row, Stack, panel } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { Meter } from '../kit/Meter';
import { chunk, itemAt, useTurn } from '../kit/paging';
import { paint } from '../kit/themes';
import type { Config } from './app';

const choices = new Intl.Collator('en', { numeric: true });

export default function QuizView(view: ViewProps<Config>): VNode {
  const { questions, think_seconds, answer_seconds } = view.config;
  const round = think_seconds + answer_seconds;
  const current = itemAt(questions, useTurn(view, round));
  const left = think_seconds - (Math.floor(Math.max(0, view.now - view.shownAt) / 1000) % round);
  const revealed = left <= 0;
  // Sorted, so that an answer's place gives nothing away.
  const options = current ? [current.answer, ...current.wrong_answers].sort(choices.compare) : [];

  return (
    <Frame view={view}>
      {(box) => (
        <Column gap={box.unit * (box.shape === 'strip' ? 1 : 4)}>
          <Stack box={box} gap={box.unit * 3} style={{ margin: 0 }}>
            <FitText max={box.unit * 12} bold align="center">
              {current?.question}
            </FitText>
            <Column grow={1.1} gap={box.unit * 2}>
              {chunk(options, { portrait: 1, landscape: 2, strip: 4 }[box.shape]).map((row) => (
                <Row gap={box.unit * 2}>
                  {row.map((option) => {
                    const right = revealed && option === current?.answer;
                    const style = {
                      ...panel(box, 1.5),
                      background: paint(right ? 'good' : 'panel'),
                      opacity: revealed && !right ? 0.45 : 1,
                    };
                    const hidden = options.length === 1 && !revealed;
                    return (
                      <FitText
                        max={box.unit * (options.length > 1 ? 8 : 16)}
                        bold={right}
                        tone={right ? 'ground' : 'ink'}
                        align="center"
                        style={style}>
                        {hidden ? '?' : `${right ? '✓ ' : ''}${option}`}
                      </FitText>
                    );
                  })}
                </Row>
              ))}
            </Column>
          </Stack>
          <Meter size={box.unit * 2} fraction={left / think_seconds} />
        </Column>
      )}
    </Frame>
  );
}
