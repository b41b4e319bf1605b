import { layoutRoutes } from '@signage/core/layouts/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { isGone } from '../components/NotLoaded';
import type { PickedProgramme } from '../content/ProgrammePicker';
import { useApiQuery, type Loadable } from '../services/api/hooks';

/** The playlist, or else the layout, with this id. */
export function useProgramme(id = ''): Loadable & { data: PickedProgramme | undefined } {
  const playlist = useApiQuery(playlistRoutes.get, { params: { id } }, { enabled: id !== '' });
  const layout = useApiQuery(layoutRoutes.get, { params: { id } }, { enabled: isGone(playlist) });
  const [type, query] = layout.isFetched
    ? (['layout', layout] as const)
    : (['playlist', playlist] as const);
  return { ...query, data: query.data && { type, id, name: query.data.name } };
}
