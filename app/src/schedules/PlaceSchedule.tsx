// A place's calendar by day, week and month, beside the list of rules.
import { wallTime } from '@signage/core/schedules/wallClock';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditButton, EditFab } from '../components/EditControls';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { SectionTabs } from '../components/SectionTabs';
import { useNav } from '../navigation/useNav';
import { DeliveryProgress } from '../screens/DeliveryProgress';
import { phoneZone } from '../services/format';
import { t } from '../services/i18n';
import { useNow } from '../services/useNow';
import { space } from '../theme';
import { CalendarSection } from './calendar/CalendarSection';
import { SPANS } from './calendar/spans';
import { useTimeline } from './calendar/useTimeline';
import { forgetLastSaved, screensOf, useLastSaved } from './lastSaved';
import { RuleList } from './list/RuleList';
import { useRuleList } from './list/useRuleList';
import { PlaceButton } from './PlaceButton';
import { idsOf, usePlace, type PlaceIds } from './places';
import { differsFromPhone, sayZone } from './words';

export function PlaceSchedule(ids: PlaceIds): ReactElement {
  const nav = useNav();
  const placeQuery = usePlace(ids);
  const place = placeQuery.data;
  const zone = place?.time_zone ?? phoneZone();
  const instant = useNow();
  const now = wallTime(instant, zone);
  const [date = now.date, setDate] = useState<string>();
  const [tab, setTab] = useState(0);
  const span = SPANS[tab];
  const [onlyHere, setOnlyHere] = useState(Boolean(ids.screen_id ?? ids.location_id));
  const timeline = useTimeline(span && place, span ?? 'day', date);
  const rules = useRuleList(onlyHere && place ? idsOf(place) : {}, !span);
  const saved = useLastSaved((state) => state.rule);
  useEffect(() => forgetLastSaved, []);

  const addRule = (): void =>
    nav.push('ScheduleRule', {
      ...(place && idsOf(place)),
      date: date > now.date ? date : undefined,
    });
  const showNow = (): void =>
    nav.push('ShowNow', place?.type === 'screen' ? { screen_ids: [place.id] } : undefined);
  const only = place
    ? { name: place.name, active: onlyHere, toggle: () => setOnlyHere(!onlyHere) }
    : undefined;
  const calendars = SPANS.map((each) => ({
    label: t(`schedules.tab.${each}`),
    content: (
      <View style={styles.section}>
        <Loaded query={placeQuery}>
          {(shown) => (
            <CalendarSection place={shown} span={each} date={date} now={now} onDate={setDate} />
          )}
        </Loaded>
      </View>
    ),
  }));
  const list = (
    <View style={styles.section}>
      <RuleList {...rules} only={only} />
    </View>
  );

  return (
    <Page
      title={t('schedules.title')}
      subtitle={differsFromPhone(zone, instant) ? `${now.time}, ${sayZone(zone)}` : undefined}
      query={!span ? rules.list : place ? timeline : placeQuery}
      toolbar={
        <>
          <View style={styles.controls}>
            <PlaceButton place={place} onChange={(next) => nav.setParams(next)} />
            <EditButton
              mode="text"
              icon="lightning-bolt"
              label={t('schedules.now.title')}
              onPress={showNow}
            />
          </View>
          {saved && (
            <DeliveryProgress
              of={screensOf(saved)}
              label={saved.content_name}
              onDismiss={forgetLastSaved}
            />
          )}
        </>
      }
      fab={<EditFab label={t('schedules.addRule')} onPress={addRule} />}>
      <SectionTabs
        onChange={setTab}
        sections={[...calendars, { label: t('schedules.tab.rules'), content: list }]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  section: { flex: 1 },
});
