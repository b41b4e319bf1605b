// Assigns a playlist or a layout to the screens that are ticked.
import type { Orientation } from '@signage/core/api/fields';
import { screenRoutes } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EditButton } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { ScreenPicker } from '../../screens/ScreenPicker';
import { describeAssigned } from '../../screens/status';
import { useApiMutation } from '../../services/api/hooks';
import { t } from '../../services/i18n';

type Props = {
  content: { type: 'playlist' | 'layout'; id: string };
  /** A warning about the shapes of the ticked screens. */
  renderWarning: (shapes: Partial<Record<Orientation, number>>) => ReactNode;
  onAssigned: () => void;
  onClose: () => void;
};

export function ScreensSheet({ content, renderWarning, onAssigned, onClose }: Props): ReactElement {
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
  const set = { assigned_type: content.type, assigned_id: content.id };
  const noteOf = (screen: Screen): string => {
    const { assigned_id, assigned_name: name } = screen;
    if (assigned_id === content.id) return t('playlists.assign.already');
    return name ? t('screens.detail.assigned', { name }) : describeAssigned(screen);
  };

  const footer = (
    <>
      {renderWarning(shapes)}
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
      noteOf={noteOf}
      footer={footer}
      onPick={toggle}
      onClose={onClose}
    />
  );
}
