// One of the Day, Week and Month tabs.
import type { WallTime } from '@signage/core/schedules/wallClock';
import type { ReactElement } from 'react';
import { useTabNavigation } from 'react-native-paper-tabs';
import { EmptyState } from '../../components/EmptyState';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import type { Place } from '../places';
import { Calendar } from './Calendar';
import { SPANS, type Span } from './spans';
import { useCalendarTaps } from './useCalendarTaps';
import { useTimeline } from './useTimeline';

type Props = {
  place: Place | null;
  span: Span;
  date: string;
  now: WallTime;
  onDate: (date: string) => void;
};

export function CalendarSection({ place, ...view }: Props): ReactElement {
  const nav = useNav();
  const openTab = useTabNavigation();
  const preview = useTimeline(place, view.span, view.date);
  const taps = useCalendarTaps(place);
  const openDay = (date: string): void => {
    view.onDate(date);
    openTab(SPANS.indexOf('day'));
  };
  return place ? (
    <Calendar {...view} {...taps} preview={preview} onOpenDay={openDay} />
  ) : (
    <EmptyState
      icon="calendar-clock"
      title={t('schedules.scope.none')}
      hint={t('schedules.scope.noneHint')}
      action={{
        label: t('screens.pair.title'),
        onPress: () => nav.push('PairScreen'),
        edits: true,
      }}
    />
  );
}
