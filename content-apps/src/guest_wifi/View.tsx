import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Column, Row, panel } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { QrPoster } from '../kit/QrPoster';
import { MONO } from '../kit/themes';
import type { Config } from './app';

const escaped = (value: string) => value.replace(/[\\;,:"]/g, '\\$&');

/** The text that phone cameras read as a network to join. */
function joinCode({ network, password, hidden }: Config): string {
  const security = password ? `T:WPA;P:${escaped(password)};` : 'T:nopass;';
  return `WIFI:S:${escaped(network)};${security}${hidden ? 'H:true;' : ''};`;
}

export default function GuestWifiView(view: ViewProps<Config>): VNode {
  const { config } = view;
  const details = [['Network', config.network]];
  if (config.password && config.show_password) details.push(['Password', config.password]);

  return (
    <Frame view={view}>
      {(box) => {
        const Words = box.shape === 'strip' ? Row : Column;
        return (
          <QrPoster box={box} payload={joinCode(config)}>
            <Words gap={box.unit * 2}>
              {config.heading && (
                <FitText grow={1.4} max={box.unit * 11} bold>
                  {config.heading}
                </FitText>
              )}
              {details.map(([label, value]) => (
                <Column style={panel(box, box.height > box.unit * 60 ? 2.5 : 1.5)}>
                  <FitText max={box.unit * 4.5} tone="muted">
                    {label}
                  </FitText>
                  <FitText
                    grow={2}
                    max={box.unit * 8}
                    bold
                    tone="accent"
                    style={{ fontFamily: MONO }}>
                    {value}
                  </FitText>
                </Column>
              ))}
            </Words>
          </QrPoster>
        );
      }}
    </Frame>
  );
}
