// Content that was just assigned: where it has arrived, and when it will show if not at once.
import { forecastRoutes } from '@signage/core/schedules/api';
import type { ScreenChanges, ScreenSelection } from '@signage/core/screens/api';
import type { ReactElement } from 'react';
import { sayAssignment } from '../schedules/effects';
import { useApiQuery } from '../services/api/hooks';
import { DeliveryProgress } from './DeliveryProgress';

export type Assignment = { screens: ScreenSelection; changes: ScreenChanges; name: string };

type Props = Assignment & { onDismiss: () => void };

export function AssignmentProgress({ screens, changes, name, onDismiss }: Props): ReactElement {
  const { assigned_type: type, assigned_id: id } = changes;
  const content_type = type === 'layout' ? 'layout' : 'playlist';
  const effect = useApiQuery(
    forecastRoutes.assignment,
    { body: { ...screens, content_type, content_id: id ?? '' } },
    { enabled: Boolean(id), live: true, alsoOn: ['assets'] },
  ).data;
  const remark = effect && sayAssignment(effect);
  return (
    <DeliveryProgress
      of={screens}
      label={remark ? `${name}. ${remark}` : name}
      onDismiss={onDismiss}
    />
  );
}
