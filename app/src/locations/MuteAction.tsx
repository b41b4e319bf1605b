// Stops or resumes the user's own pushes about one location. Viewers can use it too.
import { locationRoutes, type Location } from '@signage/core/locations/api';
import type { ReactElement } from 'react';
import { EditIconAction } from '../components/EditControls';
import { useApiMutation } from '../services/api/hooks';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';

type Props = { location: Location };

export function MuteAction({ location: { id, name, muted } }: Props): ReactElement {
  const mute = useApiMutation(locationRoutes.mute, (saved) =>
    toast.success(
      t(saved.muted ? 'locations.mutedNow' : 'locations.unmutedNow', { name: saved.name }),
    ),
  );
  return (
    <EditIconAction
      need="member"
      icon={muted ? 'bell-off' : 'bell-outline'}
      label={t(muted ? 'locations.unmute' : 'locations.mute', { name })}
      onPress={() => mute.mutate({ params: { id }, body: { muted: !muted } })}
    />
  );
}
