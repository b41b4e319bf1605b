import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Stack } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import type { Config } from './app';

export default function AnnouncementView(view: ViewProps<Config>): VNode {
  const { heading, message, align } = view.config;
  return (
    <Frame view={view}>
      {(box) => {
        const strip = box.shape === 'strip';
        return (
          <Stack box={box} style={{ margin: 0, padding: strip ? 0 : box.unit * 2 }}>
            {heading && (
              <FitText
                max={box.unit * 8}
                bold
                tone="accent"
                align={align}
                anchor={box.shape === 'portrait' ? 'bottom' : 'middle'}>
                {heading}
              </FitText>
            )}
            <FitText
              grow={box.shape === 'portrait' ? 4 : 5}
              max={box.unit * 40}
              bold
              align={align}
              anchor={heading && !strip ? 'top' : 'middle'}>
              {message}
            </FitText>
          </Stack>
        );
      }}
    </Frame>
  );
}
