// The organisation's tags: make, rename and delete them.
import { tagInput, tagRoutes, type Tag } from '@signage/core/tags/api';
import type { ReactElement } from 'react';
import { EditFab, EditIconAction } from '../components/EditControls';
import { PagedList } from '../components/lists/PagedList';
import { Row } from '../components/lists/Row';
import { Page } from '../components/Page';
import { useNav } from '../navigation/useNav';
import { save, useApiList } from '../services/api/hooks';
import { confirmDelete } from '../services/feedback/confirmDelete';
import { promptName, showActions } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { promptNewTag } from './TagPicker';

function showTagActions({ id, name }: Tag): void {
  const params = { id };
  showActions(name, [
    {
      label: t('common.action.rename'),
      icon: 'pencil-outline',
      onPress: () =>
        promptName({
          title: t('tags.rename'),
          initial: name,
          schema: tagInput.shape.name,
          onSubmit: (next) => save(tagRoutes.update, { params, body: { name: next } }),
        }),
    },
    {
      label: t('common.action.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () =>
        confirmDelete({
          name,
          message: t('tags.deleteMessage'),
          remove: (query) => save(tagRoutes.remove, { params, query }),
        }),
    },
  ]);
}

export function TagsView(): ReactElement {
  const nav = useNav();
  const list = useApiList(tagRoutes.list, { query: {} }, { alsoOn: ['screens'] });
  return (
    <Page
      title={t('tags.title')}
      query={list}
      fab={<EditFab label={t('tags.new')} onPress={() => promptNewTag('')} />}>
      <PagedList
        list={list}
        empty={{ icon: 'tag-outline', title: t('tags.empty'), hint: t('tags.emptyHint') }}
        renderItem={({ item }) => (
          <Row
            icon="tag-outline"
            title={item.name}
            description={t('screens.count', { count: item.screen_count })}
            onPress={() => nav.push('Screens', { tag_id: item.id })}
            right={
              <EditIconAction
                icon="dots-vertical"
                label={t('tags.actions', { name: item.name })}
                onPress={() => showTagActions(item)}
              />
            }
          />
        )}
      />
    </Page>
  );
}
