// One screen: what it plays now, how it has been, and everything that can be done to it.
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTabs } from '../../components/SectionTabs';
import type { ViewProps } from '../../navigation/views';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { AssignButton } from './AssignButton';
import { CommandButtons } from './CommandButtons';
import { DeviceFacts } from './DeviceFacts';
import { HealthSection } from './HealthSection';
import { listedScreen } from './listedScreen';
import { ManageSection } from './ManageSection';
import { OverviewSection } from './OverviewSection';
import { StatusSummary } from './StatusSummary';
import { useScreen } from './useScreen';

export function ScreenDetailView({ route }: ViewProps<'ScreenDetail'>): ReactElement {
  const query = useScreen(route.params.id);
  const { visible: canEdit } = useEditGuard();
  const listed = query.isPaused && !query.data && listedScreen(route.params.id);
  if (listed) {
    const { screen, at } = listed;
    return (
      <Page
        title={screen.name}
        subtitle={screen.location_name}
        query={{ ...query, dataUpdatedAt: at }}>
        <ScrollBody>
          <StatusSummary screen={screen} />
          <AssignButton screen={screen} />
          {screen.has_device && <CommandButtons screen={screen} />}
          <DeviceFacts screen={screen} />
        </ScrollBody>
      </Page>
    );
  }
  return (
    <Page
      title={query.data?.name ?? t('screens.detail.title')}
      subtitle={query.data?.location_name}
      query={query}>
      <Loaded query={query}>
        {(screen) => (
          <SectionTabs
            sections={[
              {
                label: t('screens.detail.overview'),
                content: (
                  <ScrollBody query={query}>
                    <OverviewSection screen={screen} />
                  </ScrollBody>
                ),
              },
              {
                label: t('screens.detail.health'),
                content: (
                  <ScrollBody query={query}>
                    <HealthSection screen={screen} />
                  </ScrollBody>
                ),
              },
              canEdit && {
                label: t('screens.detail.manage'),
                content: (
                  <ScrollBody flush>
                    <ManageSection screen={screen} />
                  </ScrollBody>
                ),
              },
            ]}
          />
        )}
      </Loaded>
    </Page>
  );
}
