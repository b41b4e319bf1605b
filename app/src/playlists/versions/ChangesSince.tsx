// What restoring an earlier version would undo.
import { playlistRoutes, type PlaylistDetail } from '@signage/core/playlists/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TintedCard } from '../../components/TintedCard';
import { useApiQuery } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { ChangeList } from '../ChangeList';
import { designOf } from '../draft/design';

type Props = { old: PlaylistDetail; currentVersion: number };

export function ChangesSince({ old, currentVersion }: Props): ReactElement | null {
  const params = { id: old.id, version: currentVersion };
  const current = useApiQuery(playlistRoutes.version, { params }).data;
  if (!current) return null;
  // Restoring keeps today's name.
  const before = { ...designOf(old), name: current.name };
  return (
    <View style={styles.margins}>
      <TintedCard>
        <Text variant="titleSmall">{t('playlists.versions.since')}</Text>
        <ChangeList before={before} after={designOf(current)} />
      </TintedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
