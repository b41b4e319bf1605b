// Choosing what plays on a screen: a playlist or a layout.
import type { ProgrammeRef, ProgrammeType } from '@signage/core/content/refs';
import { layoutRoutes } from '@signage/core/layouts/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { FilterBar } from '../components/lists/FilterBar';
import { FilterButton } from '../components/lists/FilterButton';
import { PickerSheet } from '../components/overlays/PickerSheet';
import { useNav } from '../navigation/useNav';
import { useApiList, type ApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { CardThumbnail } from './CardThumbnail';
import { summariseLayout, summarisePlaylist } from './words';

export type PickedProgramme = ProgrammeRef & { name: string };

const ICONS = { playlist: 'play-box-multiple-outline', layout: 'view-quilt-outline' };

type Props = {
  title?: string;
  selectedId?: string | null;
  initialType?: ProgrammeType;
  /** Other choices, above the list. */
  header?: ReactElement;
  /** Other choices, below it. */
  footer?: ReactElement;
  onPick: (programme: PickedProgramme) => void;
  onClose: () => void;
};

export function ProgrammePicker({
  title = t('common.programme.title'),
  selectedId,
  initialType = 'playlist',
  onPick,
  ...sheet
}: Props): ReactElement {
  const nav = useNav();
  const [type, setType] = useState(initialType);
  const { q, ...search } = useSearch();
  const playlists = useApiList(
    playlistRoutes.list,
    { query: { q } },
    { enabled: type === 'playlist' },
  );
  const layouts = useApiList(layoutRoutes.list, { query: { q } }, { enabled: type === 'layout' });
  type Entry = NonNullable<typeof playlists.items | typeof layouts.items>[number];
  const list: ApiList<Entry> = type === 'playlist' ? playlists : layouts;

  const coverOf = (entry: Entry): ComponentProps<typeof CardThumbnail>['card'] =>
    'zones' in entry ? { kind: 'layout', thumbnail_url: null, app_key: null } : entry.cover[0];

  const create = (): void => {
    sheet.onClose();
    nav.push(type === 'playlist' ? 'PlaylistEditor' : 'LayoutDesigner');
  };

  return (
    <PickerSheet
      {...sheet}
      {...search}
      title={title}
      list={list}
      selectedIds={selectedId === undefined ? undefined : [selectedId ?? '']}
      describe={(entry) => ({
        title: entry.name,
        description:
          'zones' in entry
            ? summariseLayout(entry)
            : summarisePlaylist(entry.item_count, entry.loop_s),
        left: <CardThumbnail card={coverOf(entry)} />,
      })}
      onPick={({ id, name }) => onPick({ type, id, name })}
      empty={{
        icon: ICONS[type],
        title: t(`common.programme.${type}.empty`),
        action: { label: t(`common.programme.${type}.create`), onPress: create, edits: true },
      }}
      toolbar={
        <FilterBar>
          {(['playlist', 'layout'] as const).map((kind) => (
            <FilterButton
              key={kind}
              label={t(`common.programme.${kind}.tab`)}
              active={kind === type}
              onPress={() => setType(kind)}
            />
          ))}
        </FilterBar>
      }
    />
  );
}
