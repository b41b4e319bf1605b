// Choosing a tag by name, or several. Editors can also make one here.
import { tagInput, tagRoutes, type Tag } from '@signage/core/tags/api';
import type { ReactElement, ReactNode } from 'react';
import { EditRow } from '../components/EditControls';
import { Row } from '../components/lists/Row';
import { PickerSheet } from '../components/overlays/PickerSheet';
import { save, useApiList } from '../services/api/hooks';
import { promptName } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';

type Props = {
  title?: string;
  selectedIds?: readonly string[];
  multiple?: boolean;
  canCreate?: boolean;
  footer?: ReactNode;
  onPick: (tag: Tag) => void;
  /** Adds an "Any tag" row, for a filter. */
  onPickAll?: () => void;
  onClose: () => void;
};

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

export function TagPicker({
  title = t('tags.choose'),
  canCreate,
  onPickAll,
  ...sheet
}: Props): ReactElement {
  const { q, ...search } = useSearch();
  const list = useApiList(tagRoutes.list, { query: { q } });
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
      header={
        <>
          {onPickAll && (
            <Row
              icon="tag-multiple-outline"
              title={t('tags.any')}
              mark="radio"
              checked={!sheet.selectedIds?.length}
              onPress={onPickAll}
            />
          )}
          {canCreate && (
            <EditRow
              icon="plus"
              title={t('tags.new')}
              onPress={() => promptNewTag(search.search, sheet.onPick)}
            />
          )}
        </>
      }
    />
  );
}
