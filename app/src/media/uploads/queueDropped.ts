// Queues what was dropped, making its folders in the library. One that is already there is added to.
import { name as nameField } from '@signage/core/api/fields';
import { fold } from '@signage/core/api/search';
import { folderRoutes } from '@signage/core/media/api';
import { messageOf } from '../../services/api/ApiError';
import { call } from '../../services/api/client';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { accountKey } from '../../services/session';
import { queueFiles } from './chooseUploads';
import type { Dropped } from './device/droppedFiles.web';

async function folderNamed(full: string, parent_id: string | null): Promise<string> {
  const name = full.slice(0, nameField.maxLength ?? undefined).trim();
  const query = { parent_id: parent_id ?? 'root', q: name };
  const { items } = await call(folderRoutes.list, { query });
  const existing = items.find((folder) => fold(folder.name) === fold(name));
  return (existing ?? (await call(folderRoutes.create, { body: { name, parent_id } }))).id;
}

export async function queueDropped(dropped: Dropped, folder_id: string | null): Promise<void> {
  const account = accountKey();
  await queueFiles(dropped.files, { folder_id });
  for (const folder of dropped.folders) {
    const id = await folderNamed(folder.name, folder_id).catch((error: unknown) => {
      toast.info(t('media.folder.notMade', { name: folder.name, reason: messageOf(error) }));
      return folder_id;
    });
    if (accountKey() !== account) return;
    await queueDropped(folder, id);
  }
}
