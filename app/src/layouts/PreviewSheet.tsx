// The draft as a screen will show it.
import type { LayoutInput } from '@signage/core/layouts/api';
import { orientationOf } from '@signage/core/layouts/zones';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Sheet } from '../components/overlays/Sheet';
import { ScrollBody } from '../components/ScrollBody';
import { ContentPreview } from '../content/ContentPreview';
import { t } from '../services/i18n';

type Props = { design: LayoutInput; onClose: () => void };

export function PreviewSheet({ design, onClose }: Props): ReactElement {
  const { width, height, background, zones } = design;
  const window = useWindowDimensions();
  return (
    <Sheet title={t('layouts.preview')} onClose={onClose}>
      <ScrollBody>
        <ContentPreview
          source={{ layout: { width, height, background, zones } }}
          orientation={orientationOf(design)}
          maxHeight={window.height * 0.7}
        />
      </ScrollBody>
    </Sheet>
  );
}
