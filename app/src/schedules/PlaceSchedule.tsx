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
import { formatTime, phoneZone } from '../services/format';
import { t } from '../services/i18n';
import { useNow } from '../services/useNow';
import { CalendarSection } from './calendar/CalendarSection';
import { SPANS } from './calendar/spans';
import { useTimeline } from './calendar/useTimeline';
import { forgetLastSaved, screensOf, useLastSaved } from './lastSaved';
import { RuleList } from './list/RuleList';
import { useRuleList } from './list/useRuleList';
import { PlaceBar } from './PlaceBar';
import { idsOf, usePlace, type PlaceIds } from './places';
import { useStandIn } from './useStandIn';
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
  const chosen = Boolean(ids.screen_id ?? ids.location_id);
  const [onlyHere, setOnlyHere] = useState(chosen);
  const timeline = useTimeline(span && place, span ?? 'day', date);
  const rules = useRuleList(onlyHere && place ? idsOf(place) : {}, !span);
  const saved = useLastSaved((state) => state.rule);
  useEffect(() => forgetLastSaved, []);

  const location_id = placeQuery.locationId;
  const standIn = useStandIn(location_id, !chosen && Boolean(timeline.data?.differing_screens));
  const [openedOn, setOpenedOn] = useState(ids.screen_id);
  useEffect(() => {
    if (!standIn) return;
    setOpenedOn(standIn);
    nav.setParams({ location_id, screen_id: standIn });
  }, [nav, standIn, location_id]);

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
      subtitle={
        differsFromPhone(zone, instant) ? `${formatTime(now.time)}, ${sayZone(zone)}` : undefined
      }
      query={!span ? rules.list : place ? timeline : placeQuery}
      actions={
        <EditButton
          mode="text"
          icon="lightning-bolt"
          label={t('schedules.now.title')}
          onPress={showNow}
        />
      }
      toolbar={
        <>
          {location_id && (
            <PlaceBar
              location_id={location_id}
              screen_id={ids.screen_id}
              firstId={openedOn}
              onChange={(next) => nav.setParams(next)}
            />
          )}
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
  section: { flex: 1 },
});
