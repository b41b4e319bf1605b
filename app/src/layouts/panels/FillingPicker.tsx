// Choosing the file or the app that a zone shows.
import type { ReactElement } from 'react';
import { Sheet } from '../../components/overlays/Sheet';
import { AssetBrowser } from '../../media/browse/AssetBrowser';
import { t } from '../../services/i18n';
import type { Filling } from '../draft/edits';
import { AppPicker } from './AppPicker';

type Props = { type: 'media' | 'app'; onPick: (filling: Filling) => void; onClose: () => void };

export function FillingPicker({ type, onPick, onClose }: Props): ReactElement {
  const pick = (ref_id: string, shape?: number): void => {
    onPick({ type, ref_id, shape });
    onClose();
  };
  if (type === 'app') return <AppPicker onPick={pick} onClose={onClose} />;
  return (
    <Sheet tall title={t('layouts.choose.media')} onClose={onClose}>
      <AssetBrowser
        onPick={({ id, width, height }) => pick(id, width && height ? width / height : undefined)}
      />
    </Sheet>
  );
}
