import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { paint } from '../kit/themes';
import { Ticker } from '../kit/Ticker';
import type { Config } from './app';

export default function TickerView(view: ViewProps<Config>): VNode {
  const { label, messages, speed } = view.config;
  return (
    <Frame view={view} bleed>
      {(box) => {
        // A band has its label at the start; a taller zone has it on top.
        const strip = box.shape === 'strip';
        const Band = strip ? Row : Column;
        const size = strip
          ? Math.min(box.width / 4, box.height * (0.6 + label.length * 0.28))
          : Math.min(box.height / 4, box.unit * 22);
        const padding = strip ? `${box.height * 0.22}px` : `${size * 0.22}px`;
        return (
          <Band>
            {label && (
              <FitText
                size={size}
                bold
                line
                tone="ground"
                align="center"
                style={{ background: paint('accent'), padding }}>
                {label}
              </FitText>
            )}
            <Ticker box={box} messages={messages} speed={speed} />
          </Band>
        );
      }}
    </Frame>
  );
}
