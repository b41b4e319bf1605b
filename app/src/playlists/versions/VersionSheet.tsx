// One version's items. Restoring saves them as the next version, so no history is lost.
import {
  playlistRoutes,
  type PlaylistDetail,
  type PlaylistVersion,
} from '@signage/core/playlists/api';
import type { ReactElement } from 'react';
import { EditButton } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { PagedList } from '../../components/lists/PagedList';
import { Row } from '../../components/lists/Row';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { CardThumbnail } from '../../content/CardThumbnail';
import { useNav } from '../../navigation/useNav';
import { useApiMutation, useApiQuery } from '../../services/api/hooks';
import { confirm } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { cardsById, designOf, inputOf } from '../draft/design';
import { draftOf, setDraft } from '../draft/store';
import { PLAYLIST_ICON } from '../playlistActions';
import { CARD_INPUTS } from '../useCards';
import { describeItem } from '../words';
import { ChangesSince } from './ChangesSince';

type Props = { id: string; version: number; current: PlaylistVersion; onClose: () => void };

function mayReplaceDraft(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('playlists.versions.replacesDraft'),
    confirmLabel: t('playlists.versions.discardAndRestore'),
    destructive: true,
  });
}

export function VersionSheet({ id, version, current, onClose }: Props): ReactElement {
  const nav = useNav();
  const query = useApiQuery(
    playlistRoutes.version,
    { params: { id, version } },
    { alsoOn: CARD_INPUTS },
  );
  const old = query.data;
  const cards = cardsById(old?.cards ?? []);
  const items = old && designOf(old).items;
  const kept = items?.filter((item) => cards.has(item.item_id)) ?? [];
  const lost = (items?.length ?? 0) - kept.length;

  const saving = useApiMutation(playlistRoutes.save, (saved) => {
    setDraft(id, undefined);
    toast.success(t('playlists.versions.restored', { version, next: saved.version }));
    onClose();
    nav.goBack();
  });
  const restore = async ({ transition }: PlaylistDetail): Promise<void> => {
    if (draftOf(id) && !(await mayReplaceDraft())) return;
    const body = {
      name: current.name,
      version: current.version,
      transition,
      items: kept.map(inputOf),
    };
    saving.mutate({ params: { id }, body });
  };

  const earlier = version === current.version ? undefined : old;
  const footer = earlier && (
    <>
      {lost > 0 && (
        <Notice
          tone="warning"
          icon="delete-alert-outline"
          text={t('playlists.versions.lost', { count: lost })}
        />
      )}
      <Hint small>{t('playlists.versions.hint', { next: current.version + 1 })}</Hint>
      <EditButton
        icon="restore"
        label={t('playlists.versions.restore')}
        loading={saving.isPending}
        onPress={() => restore(earlier)}
      />
    </>
  );
  return (
    <Sheet
      tall
      title={t('playlists.versions.number', { version })}
      onClose={onClose}
      footer={footer}>
      <PagedList
        list={{ ...query, items, hasMore: false, loadMore: () => undefined }}
        empty={{ icon: PLAYLIST_ICON, title: t('playlists.noItems') }}
        ListHeaderComponent={
          earlier && <ChangesSince old={earlier} currentVersion={current.version} />
        }
        renderItem={({ item }) => {
          const card = cards.get(item.item_id);
          return (
            <Row
              left={<CardThumbnail card={card} />}
              title={card?.name ?? t('playlists.item.deleted')}
              description={card && describeItem(item, card)}
              value={item.duration}
            />
          );
        }}
      />
    </Sheet>
  );
}
