import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { QrPoster } from '../kit/QrPoster';
import type { Config } from './app';
import { withScheme } from './link';

export default function QrCodeView(view: ViewProps<Config>): VNode {
  const { link, caption, show_link } = view.config;
  return (
    <Frame view={view}>
      {(box) => {
        const align = box.shape === 'portrait' ? 'center' : 'left';
        return (
          <QrPoster box={box} payload={withScheme(link)}>
            {(caption || show_link) && (
              <Column gap={box.unit * 2}>
                {caption && (
                  <FitText
                    grow={2}
                    max={box.unit * 12}
                    bold
                    align={align}
                    anchor={show_link ? 'bottom' : 'middle'}>
                    {caption}
                  </FitText>
                )}
                {show_link && (
                  <FitText
                    max={box.unit * 6}
                    tone="accent"
                    align={align}
                    anchor={caption ? 'top' : 'middle'}>
                    {link.replace(/^https?:\/\/|\/$/gi, '')}
                  </FitText>
                )}
              </Column>
            )}
          </QrPoster>
        );
      }}
    </Frame>
  );
}
