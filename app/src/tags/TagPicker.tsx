// Choosing a tag by name, or several. Editors can also make one here.
import { tagInput, tagRoutes, type Tag } from '@signage/core/tags/api';
import type { ReactElement } from 'react';
import { PickerSheet, type PickerProps } from '../components/overlays/PickerSheet';
import { save, useApiList } from '../services/api/hooks';
import { promptName } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';

type Props = PickerProps<Tag> & { canCreate?: boolean };

export function promptNewTag(initial: string, onCreated?: (tag: Tag) => void): Promise<boolean> {
  return promptName({
    title: t('tags.new'),
    initial,
    schema: tagInput.shape.name,
    confirmLabel: t('common.action.create'),
    onSubmit: async (name) => {
      const tag = await save(tagRoutes.create, { body: { name } });
      onCreated?.(tag);
    },
  });
}

export function TagPicker({ title = t('tags.choose'), canCreate, ...sheet }: Props): ReactElement {
  const { q, ...search } = useSearch();
  const list = useApiList(tagRoutes.list, { query: { q } });
  const create = (): unknown => promptNewTag(search.search, sheet.onPick);
  return (
    <PickerSheet
      {...sheet}
      {...search}
      title={title}
      list={list}
      describe={(tag) => ({
        title: tag.name,
        icon: 'tag-outline',
        value: t('screens.count', { count: tag.screen_count }),
      })}
      empty={{ icon: 'tag-outline', title: t('tags.empty'), hint: t('tags.emptyHint') }}
      all={{ icon: 'tag-multiple-outline', title: t('tags.any') }}
      create={canCreate ? { title: t('tags.new'), onPress: create } : undefined}
    />
  );
}
