// Making, renaming and deleting folders.
import { folderRoutes } from '@signage/core/media/api';
import type { Folder } from '@signage/core/media/asset';
import { save } from '../../services/api/hooks';
import { confirmDelete } from '../../services/feedback/confirmDelete';
import { promptName, type Action } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';

export function createFolder(parent_id: string | null, onMade?: (id: string) => void): void {
  void promptName({
    title: t('media.folder.new'),
    confirmLabel: t('common.action.create'),
    async onSubmit(name) {
      const { id } = await save(folderRoutes.create, { body: { name, parent_id } });
      onMade?.(id);
    },
  });
}

export function folderActions(folder: Folder, onMove: () => void): Action[] {
  const params = { id: folder.id };
  return [
    {
      label: t('media.folder.rename'),
      icon: 'pencil-outline',
      onPress: () =>
        promptName({
          title: t('media.folder.rename'),
          initial: folder.name,
          onSubmit: (name) => save(folderRoutes.update, { params, body: { name } }),
        }),
    },
    { label: t('media.folder.move'), icon: 'folder-move-outline', onPress: onMove },
    {
      label: t('media.folder.delete'),
      icon: 'delete-outline',
      destructive: true,
      onPress: () =>
        confirmDelete({
          name: folder.name,
          message: t('media.folder.deleteMessage'),
          remove: () => save(folderRoutes.remove, { params }),
        }),
    },
  ];
}
