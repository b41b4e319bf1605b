// The filter button for one tag.
import { tagRoutes } from '@signage/core/tags/api';
import { useState, type ReactElement } from 'react';
import { FilterButton } from '../components/lists/FilterButton';
import { useApiQuery } from '../services/api/hooks';
import { t } from '../services/i18n';
import { TagPicker } from './TagPicker';

type Props = { id: string | undefined; onChange: (id: string | undefined) => void };

export function TagFilter({ id, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const tag = useApiQuery(tagRoutes.get, { params: { id: id ?? '' } }, { enabled: Boolean(id) });
  const choose = (next?: string): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <FilterButton
        menu
        label={tag.data?.name ?? t('tags.filter')}
        active={Boolean(id)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TagPicker
          selectedIds={id ? [id] : []}
          onPick={(picked) => choose(picked.id)}
          onPickAll={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
