// One screen: what it plays now, how it has been, and everything that can be done to it.
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTabs } from '../../components/SectionTabs';
import type { ViewProps } from '../../navigation/views';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { HealthSection } from './HealthSection';
import { ManageSection } from './ManageSection';
import { OverviewSection } from './OverviewSection';
import { useScreen } from './useScreen';

export function ScreenDetailView({ route }: ViewProps<'ScreenDetail'>): ReactElement {
  const query = useScreen(route.params.id);
  const { visible: canEdit } = useEditGuard();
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
