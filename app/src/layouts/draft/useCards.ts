// The names and thumbnails of what a design's zones show.
import { contentRoutes, type ContentCard } from '@signage/core/content/api';
import type { LayoutInput } from '@signage/core/layouts/api';
import { refsOfZones } from '@signage/core/layouts/zones';
import { useState } from 'react';
import { useApiQuery } from '../../services/api/hooks';

const PREPARING_POLL_MS = 2000;

/** `known` stands in until the server answers. A file on its way in is followed until it is ready. */
export function useCards(design: LayoutInput, known: ContentCard[]): ContentCard[] {
  const ids = [...new Set(refsOfZones(design.zones).map(({ id }) => id))].sort();
  const [preparing, setPreparing] = useState(false);
  const { data } = useApiQuery(
    contentRoutes.cards,
    { body: { ids } },
    {
      enabled: ids.length > 0,
      keepPrevious: true,
      alsoOn: ['assets', 'app-instances'],
      pollMs: preparing && PREPARING_POLL_MS,
    },
  );
  const cards = data?.cards ?? [];
  if (preparing !== cards.some(({ ready }) => !ready)) setPreparing(!preparing);
  return [...cards, ...known];
}
