// The calendar as it would be with the unsaved rule. It opens on the first overlap.
import type { ConflictReport } from '@signage/core/schedules/answers';
import type { DraftRule } from '@signage/core/schedules/rule';
import { wallTime } from '@signage/core/schedules/wallClock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { NotLoaded } from '../../components/NotLoaded';
import { Sheet } from '../../components/overlays/Sheet';
import { phoneZone } from '../../services/format';
import { t } from '../../services/i18n';
import { useNow } from '../../services/useNow';
import { space } from '../../theme';
import { Calendar } from '../calendar/Calendar';
import { SPANS, type Span } from '../calendar/spans';
import { useTimeline } from '../calendar/useTimeline';
import { ChoiceChips } from '../fields/ChoiceChips';
import { usePlace } from '../places';

type Props = { draft: DraftRule; report: ConflictReport; onClose: () => void };

export function DraftPreview({ draft, report, onClose }: Props): ReactElement {
  const clash = report.hidden_by.items[0] ?? report.hides.items[0];
  const screen_id = report.sample_screen_id ?? undefined;
  const location_id = draft.target_type === 'location' ? (draft.target_id ?? undefined) : undefined;
  const placeQuery = usePlace({ screen_id, location_id });
  const place = screen_id || location_id ? placeQuery.data : null;

  const now = wallTime(useNow(), place?.time_zone ?? phoneZone());
  const [overlap] = clash?.when ?? [];
  const first =
    report.first_play && wallTime(Date.parse(report.first_play.at), report.first_play.time_zone);
  const [date, setDate] = useState(overlap?.start_date ?? first?.date ?? draft.start_date);
  const [span, setSpan] = useState<Span>('day');
  const timeline = useTimeline(place, span, date, draft);

  return (
    <Sheet
      tall
      title={
        place ? t('schedules.rule.previewOn', { name: place.name }) : t('schedules.rule.preview')
      }
      onClose={onClose}>
      {place === undefined && <NotLoaded query={placeQuery} />}
      {place === null && (
        <EmptyState
          icon="television-off"
          title={t('schedules.rule.noScreenToPreview')}
          hint={t('schedules.rule.noScreenToPreviewHint')}
        />
      )}
      {place && (
        <>
          <View style={styles.spans}>
            <ChoiceChips
              label={t('schedules.rule.preview')}
              choices={SPANS}
              nameOf={(each) => t(`schedules.tab.${each}`)}
              value={span}
              onChange={setSpan}
            />
          </View>
          <Calendar
            span={span}
            date={date}
            now={now}
            preview={timeline}
            focus={(overlap ?? draft).start_time}
            onDate={setDate}
            onOpenDay={(opened) => {
              setDate(opened);
              setSpan('day');
            }}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spans: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
