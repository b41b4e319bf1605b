// A playlist in the list: what it holds, how long it runs and who sees it.
import type { PlaylistSummary } from '@signage/core/playlists/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EditIconAction } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { Pill } from '../../components/Pill';
import { TintedCard } from '../../components/TintedCard';
import { summarisePlaylist } from '../../content/words';
import { useNav } from '../../navigation/useNav';
import { showActions } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { space, TOUCH } from '../../theme';
import { useDrafts } from '../draft/store';
import { playlistActions } from '../playlistActions';
import { Cover } from './Cover';

type Props = { playlist: PlaylistSummary };

export function PlaylistCard({ playlist }: Props): ReactElement {
  const { id, name, screen_count: count } = playlist;
  const nav = useNav();
  const unsaved = useDrafts(({ drafts }) => drafts[id] !== undefined);
  return (
    <View>
      <TintedCard style={styles.card} onPress={() => nav.push('PlaylistEditor', { id })}>
        <Cover cards={playlist.cover} />
        <View style={styles.words}>
          <Text variant="titleMedium" numberOfLines={2}>
            {name}
          </Text>
          <Hint>{summarisePlaylist(playlist.item_count, playlist.loop_s)}</Hint>
          <View style={styles.pills}>
            <Pill
              tone={count ? 'info' : 'neutral'}
              icon={count ? 'television' : 'television-off'}
              label={count ? t('playlists.onScreens', { count }) : t('playlists.onNoScreen')}
            />
            {unsaved && <Pill icon="pencil-outline" label={t('playlists.draft.pill')} />}
          </View>
        </View>
      </TintedCard>
      <View style={styles.menu}>
        <EditIconAction
          icon="dots-vertical"
          label={t('playlists.actionsFor', { name })}
          onPress={() => showActions(name, playlistActions(playlist, nav))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: TOUCH },
  words: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: 6 },
  menu: { position: 'absolute', top: space.xs, right: 2 },
});
