// Warns of items whose shape differs from that of the screens that will show them.
import type { Orientation } from '@signage/core/api/fields';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { t } from '../../services/i18n';
import { countClashes, shapesIn } from '../draft/orientation';
import type { Editor } from './useEditor';

type Props = { editor: Editor; screens: Partial<Record<Orientation, number>> };

export function OrientationNotice({ editor, screens }: Props): ReactElement | null {
  const warnings = shapesIn(screens).flatMap((shape) => {
    const count = countClashes(editor.design.items, editor.cards, shape);
    return count ? t(`playlists.orientation.${shape}`, { count }) : [];
  });
  if (warnings.length === 0) return null;
  return <Notice tone="warning" icon="screen-rotation" text={warnings.join(' ')} />;
}
