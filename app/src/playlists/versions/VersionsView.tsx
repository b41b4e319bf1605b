// The kept versions of a playlist, newest first.
import { playlistRoutes } from '@signage/core/playlists/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/lists/PagedList';
import { Row } from '../../components/lists/Row';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import type { ViewProps } from '../../navigation/views';
import { useApiList } from '../../services/api/hooks';
import { formatMoment } from '../../services/format';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { VersionSheet } from './VersionSheet';

export function VersionsView({ route }: ViewProps<'PlaylistVersions'>): ReactElement {
  const { id } = route.params;
  const list = useApiList(playlistRoutes.versions, { params: { id }, query: {} });
  const [open, setOpen] = useState<number>();
  const current = list.items?.[0];
  const items = list.items?.map((entry) => ({ ...entry, id: String(entry.version) }));
  return (
    <Page title={t('playlists.versions.title')} subtitle={current?.name} query={list}>
      <PagedList
        list={{ ...list, items }}
        empty={{ icon: 'history', title: t('common.state.missing') }}
        renderItem={({ item: { version, item_count: count, saved_at, saved_by } }) => (
          <Row
            icon="history"
            title={t('playlists.versions.row', { version, count })}
            description={`${formatMoment(saved_at)} · ${saved_by ?? t('playlists.versions.automatic')}`}
            chevron={version !== current?.version}
            right={
              version === current?.version && (
                <View style={styles.pill}>
                  <Pill tone="good" icon="check" label={t('playlists.versions.current')} />
                </View>
              )
            }
            onPress={() => setOpen(version)}
          />
        )}
      />
      {open && current && (
        <VersionSheet id={id} version={open} current={current} onClose={() => setOpen(undefined)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ pill: { marginRight: space.sm } });
