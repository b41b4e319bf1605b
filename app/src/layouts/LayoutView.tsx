// A layout: the designer for those who may edit, and only its preview for the rest.
import { layoutRoutes } from '@signage/core/layouts/api';
import { orientationOf } from '@signage/core/layouts/zones';
import { useState, type ReactElement } from 'react';
import { PlanNotice } from '../accounts/PlanNotice';
import { Loaded } from '../components/Loaded';
import { isGone } from '../components/NotLoaded';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { ContentPreview } from '../content/ContentPreview';
import type { ViewProps } from '../navigation/views';
import { useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { Designer } from './Designer';
import { LayoutsView } from './LayoutsView';
import { summaryOf } from './words';

export function LayoutView({ route }: ViewProps<'LayoutDesigner'>): ReactElement {
  const id = route.params?.id;
  const query = useApiQuery(layoutRoutes.get, { params: { id: id ?? '' } }, { enabled: !!id });
  const { visible, allowed, disabled: offline } = useEditGuard();
  // Decided once, so that a trial that ends just now does not take a draft away.
  const [trialEnded] = useState(!allowed && !offline);
  const edits = visible && (allowed || !trialEnded);
  const layout = query.data;

  if (!id) return edits ? <Designer /> : <LayoutsView />;
  if (layout && edits)
    return <Designer key={id} layout={layout} query={query} deleted={isGone(query)} />;
  return (
    <Page
      title={layout?.name ?? t('layouts.title')}
      subtitle={layout && summaryOf(layout)}
      query={query}>
      <Loaded query={query}>
        {(saved) => (
          <ScrollBody query={query}>
            {visible && <PlanNotice />}
            <ContentPreview
              key={saved.version}
              source={{ saved: { type: 'layout', id } }}
              orientation={orientationOf(saved)}
              maxHeight={560}
            />
          </ScrollBody>
        )}
      </Loaded>
    </Page>
  );
}
