// The apps that the organisation has set up.
import { findApp } from '@signage/content-apps/catalogue';
import { appRoutes } from '@signage/core/apps/api';
import type { ReactElement } from 'react';
import { EditFab } from '../../components/EditControls';
import { noMatches } from '../../components/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { Row } from '../../components/lists/Row';
import { SearchField } from '../../components/lists/SearchField';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { useNav } from '../../navigation/useNav';
import { useApiList } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { useSearch } from '../../services/useSearch';
import { AppIcon } from '../AppIcon';

/** Which app it is, unless its name already says so. */
function kindOf(appKey: string, name: string): string | undefined {
  const app = findApp(appKey);
  return app?.name === name ? app.description : app?.name;
}

export function AppsView(): ReactElement {
  const nav = useNav();
  const { search, onSearch, q } = useSearch();
  const list = useApiList(appRoutes.list, { query: { q } });
  const empty = q
    ? noMatches()
    : { icon: 'puzzle-outline', title: t('apps.empty'), hint: t('apps.emptyHint') };

  return (
    <Page
      title={t('apps.title')}
      query={list}
      toolbar={<SearchField value={search} onChange={onSearch} />}
      fab={<EditFab label={t('apps.add')} onPress={() => nav.navigate('AppCatalogue')} />}>
      <PagedList
        list={list}
        empty={empty}
        renderItem={({ item: { id, name, app_key, problem } }) => (
          <Row
            title={name}
            description={kindOf(app_key, name)}
            left={<AppIcon appKey={app_key} />}
            right={
              problem && <Pill tone="warning" icon="alert-outline" label={t('apps.problem')} />
            }
            chevron={!problem}
            onPress={() => nav.navigate('AppInstance', { id })}
          />
        )}
      />
    </Page>
  );
}
