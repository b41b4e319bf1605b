import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row, Split, panel } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { Notice, OFFLINE_QUEUE } from '../kit/Notice';
import { paint } from '../kit/themes';
import type { Config } from './app';

const EARLIER_SHOWN = 4;

export default function NowServingView(view: ViewProps<Config>): VNode {
  // A counter serves one ticket at a time, so only its newest call stands.
  const [latest, ...earlier] = [...view.config.calls]
    .reverse()
    .filter(
      (call, index, calls) =>
        calls.findIndex(({ counter }) => counter.toLowerCase() === call.counter.toLowerCase()) ===
        index,
    );

  return (
    <Frame view={view}>
      {(box) => {
        if (!view.online) return <Notice box={box}>{OFFLINE_QUEUE}</Notice>;
        if (!latest) return <Notice box={box}>Please wait to be called</Notice>;
        const strip = box.shape === 'strip';
        const Call = strip ? Row : Column;
        return (
          <Split box={box}>
            <Call
              grow={1.7}
              style={{
                ...panel(box, strip ? 1 : 4),
                background: paint('accent'),
                color: paint('ground'),
              }}>
              <FitText max={box.unit * 8} align="center">
                Now serving
              </FitText>
              <FitText grow={strip ? 1 : 3} bold line align="center">
                {latest.ticket}
              </FitText>
              <FitText grow={1.3} max={box.unit * 12} bold align="center">
                {latest.counter}
              </FitText>
            </Call>
            {earlier.length > 0 && !strip && (
              <Column gap={box.unit * 2}>
                {earlier.slice(0, EARLIER_SHOWN).map(({ ticket, counter }) => (
                  <Row gap={box.unit * 2} style={panel(box)}>
                    <FitText max={box.unit * 10} bold line>
                      {ticket}
                    </FitText>
                    <FitText
                      grow={1.1}
                      max={box.unit * 5.5}
                      line={counter.length < 12}
                      tone="muted"
                      align="right">
                      {counter}
                    </FitText>
                  </Row>
                ))}
              </Column>
            )}
          </Split>
        );
      }}
    </Frame>
  );
}
