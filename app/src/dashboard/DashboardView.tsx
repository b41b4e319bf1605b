// What is wrong, at a glance: counts by status, then the problems, worst first.
import { dashboardRoutes, type Dashboard, type Problem } from '@signage/core/dashboard/api';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanNotice } from '../accounts/PlanNotice';
import { FilterBar } from '../components/lists/FilterBar';
import { PagedList } from '../components/lists/PagedList';
import { Page } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import { LocationFilter } from '../locations/LocationFilter';
import { useNav } from '../navigation/useNav';
import type { ViewProps } from '../navigation/views';
import { TakeoverBanner } from '../schedules/takeovers/TakeoverBanner';
import { SCREEN_STATES } from '../screens/LiveScreens';
import { ScreenCard } from '../screens/ScreenCard';
import { STATUSES } from '../screens/status';
import { StatusCard } from '../screens/StatusCard';
import { useAccount } from '../services/account';
import { useApiPages } from '../services/api/hooks';
import { useOnline } from '../services/connection';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { space } from '../theme';
import { CountCard } from './CountCard';
import { FewScreens } from './FewScreens';

/** Up to this many screens, the working ones are listed too. */
const FEW = 12;

const problemsIn = (dashboard: Dashboard): Dashboard['problems'] => dashboard.problems;

export function DashboardView({ route }: ViewProps<'Dashboard'>): ReactElement {
  const nav = useNav();
  const { organization } = useAccount();
  const online = useOnline();
  const { visible: canEdit } = useEditGuard();
  const location_id = route.params?.location_id;
  const problems = useApiPages(dashboardRoutes.get, { query: { location_id } }, problemsIn, {
    alsoOn: [SCREEN_STATES, 'screens', 'locations'],
  });
  const counts = problems.firstPage?.counts;
  const total = STATUSES.reduce((sum, status) => sum + (counts?.[status] ?? 0), 0);
  const few = counts && !location_id && total <= FEW && (canEdit || total > 0);

  const openScreen = useCallback(
    ({ id }: { id: string }) => nav.navigate('ScreenDetail', { id }),
    [nav],
  );
  const renderProblem = ({ item }: { item: Problem }): ReactElement =>
    item.kind === 'screen' ? (
      <ScreenCard withLocation screen={item} onPress={openScreen} />
    ) : (
      <StatusCard
        name={item.name}
        detail={t('dashboard.locationDown', { count: item.screen_count })}
        status="offline"
        since={item.status_since}
        onPress={() => nav.push('Screens', { location_id: item.id })}
      />
    );

  const header = (
    <View style={styles.header}>
      <PlanNotice />
      <TakeoverBanner />
      {(total > 1 || location_id) && (
        <FilterBar>
          <LocationFilter id={location_id} onChange={(id) => nav.setParams({ location_id: id })} />
        </FilterBar>
      )}
      {counts && (
        <View style={styles.counts}>
          {STATUSES.filter((status) => status !== 'unpaired' || counts.unpaired > 0).map(
            (status) => (
              <CountCard
                key={status}
                status={status}
                count={counts[status]}
                onPress={() => nav.push('Screens', { status, location_id })}
              />
            ),
          )}
        </View>
      )}
      {Boolean(problems.items?.length) && <SectionTitle title={t('dashboard.problems')} />}
    </View>
  );

  const allWell = {
    icon: 'check-circle-outline',
    title: t(online ? 'dashboard.allWell' : 'dashboard.wasWell'),
    hint: t('dashboard.allWellHint'),
  };
  const noScreens = {
    icon: 'television',
    title: t(location_id ? 'dashboard.noneHere' : 'screens.empty'),
    hint: t(canEdit ? 'screens.emptyHint' : 'screens.pair.viewerHint'),
  };
  return (
    <Page title={t('common.tab.Dashboard')} subtitle={organization.name} query={problems}>
      <PagedList
        cards
        list={problems}
        empty={total > 0 ? allWell : noScreens}
        renderItem={renderProblem}
        ListHeaderComponent={header}
        {...(few && {
          ListEmptyComponent: null,
          ListFooterComponent: <FewScreens allWell={allWell.title} onOpen={openScreen} />,
        })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
