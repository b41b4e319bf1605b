// The screen or location whose calendar is on show.
import { locationRoutes } from '@signage/core/locations/api';
import { screenRoutes } from '@signage/core/screens/api';
import { useLocation } from '../locations/useLocation';
import { useApiQuery, type Loadable } from '../services/api/hooks';

export type Place = { type: 'screen' | 'location'; id: string; name: string; time_zone: string };

export type PlaceIds = { screen_id?: string; location_id?: string };

export const PLACE_ICONS = {
  screen: 'television',
  location: 'map-marker-outline',
  tag: 'tag-outline',
  organization: 'domain',
};

export const idsOf = ({ type, id }: Place): PlaceIds =>
  type === 'screen' ? { screen_id: id } : { location_id: id };

const placeOf = (type: Place['type'], { id, name, time_zone }: Omit<Place, 'type'>): Place => ({
  type,
  id,
  name,
  time_zone,
});

/** The place that the ids name, or else the first location. Null if there is none. */
export function usePlace({ screen_id, location_id }: PlaceIds): Loadable & {
  data: Place | null | undefined;
  /** The location that it is, or is at. */
  locationId: string | undefined;
} {
  const screen = useApiQuery(
    screenRoutes.get,
    { params: { id: screen_id ?? '' } },
    { enabled: !!screen_id, alsoOn: ['locations'] },
  );
  const location = useLocation(location_id);
  const all = useApiQuery(
    locationRoutes.list,
    { query: {} },
    { enabled: !screen_id && !location_id },
  );
  const first = all.data?.items[0];
  const locationId = location_id ?? (screen_id ? screen.data?.location_id : first?.id);
  if (screen_id)
    return { ...screen, locationId, data: screen.data && placeOf('screen', screen.data) };
  if (location_id)
    return { ...location, locationId, data: location.data && placeOf('location', location.data) };
  return { ...all, locationId, data: first ? placeOf('location', first) : all.data && null };
}
