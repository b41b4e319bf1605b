// The short way from pictures to a screen: they become a playlist named after it.
import { name as playlistName } from '@signage/core/api/fields';
import { playlistRoutes } from '@signage/core/playlists/api';
import { MAX_ITEMS } from '@signage/core/playlists/items';
import { useState, type ReactElement } from 'react';
import { EditRow } from '../components/EditControls';
import { ItemPicker, type PickedItem } from '../content/ItemPicker';
import { useApiMutation } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useTheme } from '../theme';

type Props = {
  screenName: string;
  onCreated: (playlist: { id: string; name: string }) => void;
  onLeave: () => void;
};

export function QuickPlaylistRow({ screenName, onCreated, onLeave }: Props): ReactElement {
  const { colors } = useTheme();
  const [picking, setPicking] = useState(false);
  const create = useApiMutation(playlistRoutes.create, onCreated);
  const add = (picked: PickedItem[]): void => {
    const items = picked.map(({ type, id }) => ({ item_type: type, item_id: id }));
    const named = playlistName.safeParse(t('screens.assign.quickName', { name: screenName }));
    // A screen's name may already be as long as a name can be.
    const name = named.data ?? screenName;
    if (!create.isPending) create.mutate({ body: { name, items } });
  };
  return (
    <>
      <EditRow
        chevron
        icon="image-plus-outline"
        iconColor={colors.primary}
        title={t('screens.assign.quick')}
        description={t('screens.assign.quickHint')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ItemPicker
          room={MAX_ITEMS}
          onAdd={add}
          onClose={() => setPicking(false)}
          onLeave={onLeave}
        />
      )}
    </>
  );
}
