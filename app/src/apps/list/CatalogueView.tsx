// Every app that can be set up, by category or by search.
import { catalogue } from '@signage/content-apps/catalogue';
import type { AppCategory } from '@signage/content-apps/contract';
import { searchCatalogue } from '@signage/core/apps/search';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, noMatches } from '../../components/EmptyState';
import { FilterBar } from '../../components/lists/FilterBar';
import { FilterButton } from '../../components/lists/FilterButton';
import { Row } from '../../components/lists/Row';
import { SearchField } from '../../components/lists/SearchField';
import { Page } from '../../components/Page';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { AppIcon, CATEGORIES } from '../AppIcon';

export function CatalogueView(): ReactElement {
  const nav = useNav();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<AppCategory>();
  const found = searchCatalogue(catalogue, search);
  const inCategory = (wanted: AppCategory) => found.filter((app) => app.category === wanted);
  const shown = category ? inCategory(category) : found;
  const groups =
    search || category
      ? [{ title: '', apps: shown }]
      : CATEGORIES.map((each) => ({ title: t(`apps.category.${each}`), apps: inCategory(each) }));

  const toolbar = (
    <>
      <SearchField
        label={t('apps.catalogue.search', { count: catalogue.length })}
        value={search}
        onChange={setSearch}
      />
      <FilterBar>
        <FilterButton
          label={t('apps.catalogue.all')}
          count={found.length}
          active={!category}
          onPress={() => setCategory(undefined)}
        />
        {CATEGORIES.map((each) => (
          <FilterButton
            key={each}
            label={t(`apps.category.${each}`)}
            count={inCategory(each).length}
            active={each === category}
            onPress={() => setCategory(each)}
          />
        ))}
      </FilterBar>
    </>
  );

  return (
    <Page title={t('apps.catalogue.title')} toolbar={toolbar}>
      <ScrollBody flush key={`${category} ${search}`}>
        {groups.map(({ title, apps }) => (
          <Fragment key={title}>
            {title !== '' && (
              <View style={styles.heading}>
                <SectionTitle title={title} />
              </View>
            )}
            {apps.map(({ key, name, description }) => (
              <Row
                key={key}
                title={name}
                description={description}
                left={<AppIcon appKey={key} />}
                onPress={() => nav.navigate('NewApp', { app_key: key })}
              />
            ))}
          </Fragment>
        ))}
        {shown.length === 0 && <EmptyState {...noMatches()} />}
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md },
});
