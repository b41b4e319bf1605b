// A picture that takes the whole zone, with a caption band when there is something to say.
import type { VNode } from 'preact';
import type { ViewProps } from '../contract';
import { FitText } from '../kit/FitText';
import { Row } from '../kit/Flex';
import { Frame } from '../kit/Frame';
import { paint, type ThemeName } from '../kit/themes';
import { Picture } from './Picture';

type FullPictureProps = {
  view: ViewProps<{ theme: ThemeName; fill: boolean }, unknown>;
  src: string;
  caption: string;
  note: string | null;
};

export function FullPicture({ view, src, caption, note }: FullPictureProps): VNode {
  return (
    <Frame view={view} bleed>
      {({ unit, height }) => (
        <>
          <Picture src={src} whole={!view.config.fill} />
          {(caption || note) && (
            <Row
              size={Math.min(unit * 13, height * 0.35)}
              gap={unit * 3}
              style={{ padding: `${unit}px ${unit * 5}px`, background: paint('panel') }}>
              <FitText grow={2} max={unit * 5.5} bold>
                {caption}
              </FitText>
              {note && (
                <FitText max={unit * 4} tone="muted" align="right">
                  {note}
                </FitText>
              )}
            </Row>
          )}
        </>
      )}
    </Frame>
  );
}
