// Schedules: a screen's or a location's calendar, or the rules of one playlist or layout.
import type { ReactElement } from 'react';
import type { ViewProps } from '../navigation/views';
import { ContentRules } from './list/ContentRules';
import { PlaceSchedule } from './PlaceSchedule';

export function SchedulesView({ route }: ViewProps<'Schedules'>): ReactElement {
  const { content_id, ...place } = route.params ?? {};
  return content_id ? <ContentRules contentId={content_id} /> : <PlaceSchedule {...place} />;
}
