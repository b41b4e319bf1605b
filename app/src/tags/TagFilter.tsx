// The filter button for one tag.
import { tagRoutes } from '@signage/core/tags/api';
import type { ReactElement } from 'react';
import { PickerFilter, type FilterProps } from '../components/lists/PickerFilter';
import { useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { TagPicker } from './TagPicker';

export function TagFilter({ id, onChange }: FilterProps): ReactElement {
  const tag = useApiQuery(tagRoutes.get, { params: { id: id ?? '' } }, { enabled: Boolean(id) });
  const label = tag.data?.name ?? t('tags.filter');
  return <PickerFilter id={id} label={label} picker={TagPicker} onChange={onChange} />;
}
