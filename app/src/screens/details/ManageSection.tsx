// Rename, move, tag, rotate, replace, unpair or delete a screen.
import type { Location } from '@signage/core/locations/api';
import { screenRoutes, type ScreenChanges } from '@signage/core/screens/api';
import type { ScreenDetail } from '@signage/core/screens/screen';
import { useState, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Button } from '../../components/Button';
import { EditRow } from '../../components/EditControls';
import { LocationPicker } from '../../locations/LocationPicker';
import { useNav } from '../../navigation/useNav';
import { confirmMove } from '../../schedules/effects';
import { save, useApiMutation } from '../../services/api/hooks';
import { confirmDelete } from '../../services/feedback/confirmDelete';
import { confirm, promptName, showActions } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { TagPicker } from '../../tags/TagPicker';
import { changeScreen } from './useScreen';

const ROTATIONS = [
  [0, 'arrow-up'],
  [90, 'arrow-right'],
  [180, 'arrow-down'],
  [270, 'arrow-left'],
] as const;

type Props = { screen: ScreenDetail };

export function ManageSection({ screen }: Props): ReactElement {
  const nav = useNav();
  const { id, name, tag_ids: tagIds } = screen;
  const params = { id };
  const [picking, setPicking] = useState<'location' | 'tags' | null>(null);
  const close = (): void => setPicking(null);
  const change = (changes: ScreenChanges): void =>
    void changeScreen(id, changes).catch(toast.error);
  const unpairing = useApiMutation(screenRoutes.unpair, () =>
    toast.success(t('screens.manage.unpaired', { name })),
  );

  const rename = (): unknown =>
    promptName({
      title: t('screens.manage.renameTitle'),
      initial: name,
      onSubmit: (next) => changeScreen(id, { name: next }),
    });
  const move = async (location: Location): Promise<void> => {
    close();
    if (await confirmMove({ screen_ids: [id] }, location)) change({ location_id: location.id });
  };
  const rotate = (): void =>
    showActions(
      t('screens.manage.rotate'),
      ROTATIONS.map(([rotation, icon]) => ({
        label: t(`screens.manage.rotation.${rotation}`),
        icon,
        selected: rotation === screen.rotation,
        onPress: () => change({ rotation }),
      })),
    );
  const unpair = async (): Promise<void> => {
    const question = {
      title: t('screens.manage.unpairAsk', { name }),
      message: t('screens.manage.unpairEffect'),
      confirmLabel: t('screens.manage.unpair'),
      destructive: true,
    };
    if (await confirm(question)) unpairing.mutate({ params });
  };
  const remove = async (): Promise<void> => {
    const deleted = await confirmDelete({
      name,
      message: t('screens.manage.deleteEffect'),
      remove: (query) => save(screenRoutes.remove, { params, query }),
    });
    if (deleted) nav.goBack();
  };

  return (
    <>
      <EditRow
        chevron
        icon="pencil-outline"
        title={t('common.action.rename')}
        description={name}
        onPress={rename}
      />
      <EditRow
        chevron
        icon="map-marker-right-outline"
        title={t('screens.manage.move')}
        description={screen.location_name}
        onPress={() => setPicking('location')}
      />
      <EditRow
        chevron
        icon="tag-outline"
        title={t('tags.title')}
        description={screen.tags.map((tag) => tag.name).join(', ') || t('screens.manage.noTags')}
        onPress={() => setPicking('tags')}
      />
      <EditRow
        chevron
        icon="screen-rotation"
        title={t('screens.manage.rotate')}
        description={t(`screens.manage.rotation.${screen.rotation}`)}
        onPress={rotate}
      />
      <EditRow
        chevron
        icon="swap-horizontal"
        title={t(screen.has_device ? 'screens.manage.replace' : 'screens.manage.pairDevice')}
        description={t('screens.manage.replaceHint')}
        onPress={() => nav.navigate('ReplaceDevice', params)}
      />
      <Divider />
      {screen.has_device && (
        <EditRow
          destructive
          icon="link-variant-off"
          title={t('screens.manage.unpair')}
          onPress={unpair}
        />
      )}
      <EditRow
        destructive
        icon="trash-can-outline"
        title={t('screens.manage.delete')}
        onPress={remove}
      />

      {picking === 'location' && (
        <LocationPicker
          canCreate
          title={t('screens.manage.move')}
          selectedIds={[screen.location_id]}
          onClose={close}
          onPick={(location) => move(location).catch(toast.error)}
        />
      )}
      {picking === 'tags' && (
        <TagPicker
          multiple
          canCreate
          title={t('tags.title')}
          selectedIds={tagIds}
          onClose={close}
          footer={<Button label={t('common.action.done')} onPress={close} />}
          onPick={(tag) =>
            change({ [tagIds.includes(tag.id) ? 'remove_tag_ids' : 'add_tag_ids']: [tag.id] })
          }
        />
      )}
    </>
  );
}
