// Searches the server's list of cities. Namesakes are told apart by country, size and time zone.
import type { City } from '@signage/content-apps/kit/fields';
import { appRoutes } from '@signage/core/apps/api';
import type { ReactElement } from 'react';
import { Hint } from '../../components/Hint';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { useApiList } from '../../services/api/hooks';
import { formatCount } from '../../services/format';
import { t } from '../../services/i18n';
import { useSearch } from '../../services/useSearch';

type Props = { title: string; onPick: (city: City) => void; onClose: () => void };

export function CityPicker({ title, onPick, onClose }: Props): ReactElement {
  const { search, onSearch, q = '' } = useSearch();
  const list = useApiList(appRoutes.cities, { query: { q } });
  const items = list.items?.map((city) => ({
    ...city,
    id: `${city.name} ${city.latitude} ${city.longitude}`,
  }));
  return (
    <PickerSheet
      title={title}
      list={{ ...list, items }}
      search={search}
      onSearch={onSearch}
      describe={({ name, region, country, population, time_zone }) => ({
        title: [name, region, country].filter(Boolean).join(', '),
        description: t('apps.city.facts', {
          people: formatCount(population),
          zone: time_zone.replaceAll('_', ' '),
        }),
      })}
      onPick={({ id, region, population, ...city }) => onPick(city)}
      onClose={onClose}
      empty={{
        icon: 'map-marker-outline',
        title: t('apps.city.empty'),
        hint: t('apps.city.emptyHint'),
      }}
      footer={<Hint small>{t('apps.city.credit')}</Hint>}
    />
  );
}
