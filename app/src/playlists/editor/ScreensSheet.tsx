// Assigns the playlist to the screens that are ticked.
import { screenRoutes } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import { useState, type ReactElement } from 'react';
import { EditButton } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { ScreenPicker } from '../../screens/ScreenPicker';
import { useApiMutation } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { OrientationNotice } from './OrientationNotice';
import type { Editor } from './useEditor';

type Props = { editor: Editor; onAssigned: () => void; onClose: () => void };

export function ScreensSheet({ editor, onAssigned, onClose }: Props): ReactElement {
  const [screens, setScreens] = useState<Screen[]>([]);
  const screen_ids = screens.map(({ id }) => id);
  const count = screens.length;
  const assign = useApiMutation(screenRoutes.bulk, () => {
    onClose();
    onAssigned();
  });
  const toggle = (screen: Screen): void =>
    setScreens(
      screen_ids.includes(screen.id)
        ? screens.filter(({ id }) => id !== screen.id)
        : [...screens, screen],
    );
  const shapes = Object.fromEntries(screens.map(({ orientation }) => [orientation, 1]));
  const set = { assigned_type: 'playlist', assigned_id: editor.key } as const;

  const footer = (
    <>
      <OrientationNotice editor={editor} screens={shapes} />
      <Hint small>{t('playlists.assign.hint')}</Hint>
      <EditButton
        label={count ? t('playlists.assign.confirm', { count }) : t('playlists.assign.choose')}
        disabled={count === 0}
        loading={assign.isPending}
        onPress={() => assign.mutate({ body: { screen_ids, set } })}
      />
    </>
  );
  return (
    <ScreenPicker
      multiple
      title={t('playlists.assign.title')}
      selectedIds={screen_ids}
      footer={footer}
      onPick={toggle}
      onClose={onClose}
    />
  );
}
