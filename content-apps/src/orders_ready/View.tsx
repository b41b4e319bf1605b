import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Split, panel } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { Notice, OFFLINE_QUEUE } from '../kit/Notice';
import { paint } from '../kit/themes';
import { Tiles } from '../kit/Tiles';
import type { Config } from './app';

const SIDES = [
  { title: 'Preparing', ready: false, share: 0.4 },
  { title: 'Ready to collect', ready: true, share: 0.6 },
];

export default function OrdersReadyView(view: ViewProps<Config>): VNode {
  return (
    <Frame view={view}>
      {(box) => {
        if (!view.online) return <Notice box={box}>{OFFLINE_QUEUE}</Notice>;
        const gap = box.unit * 5;
        const heading = Math.min(box.unit * 14, box.height * 0.3);
        return (
          <Split box={box} gap={gap}>
            {SIDES.map(({ title, ready, share }) => {
              const room =
                box.shape === 'portrait'
                  ? { height: (box.height - gap) * share - heading }
                  : { width: (box.width - gap) * share, height: box.height - heading };
              const orders = view.config.orders.filter((order) => order.ready === ready);
              const tile = { ...panel(box, 1.5), background: paint(ready ? 'good' : 'panel') };
              return (
                <Column grow={share}>
                  <FitText
                    size={heading}
                    max={box.unit * 8}
                    bold
                    line
                    tone={ready ? 'good' : 'muted'}
                    anchor="top">
                    {title}
                  </FitText>
                  <Tiles
                    view={view}
                    box={{ ...box, ...room }}
                    items={orders}
                    least={ready ? [28, 17] : [20, 12]}>
                    {({ label }) => (
                      <FitText
                        max={box.unit * (ready ? 24 : 14)}
                        bold
                        tone={ready ? 'ground' : 'ink'}
                        align="center"
                        style={tile}>
                        {label}
                      </FitText>
                    )}
                  </Tiles>
                </Column>
              );
            })}
          </Split>
        );
      }}
    </Frame>
  );
}
