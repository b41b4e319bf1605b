// Deleting anything: ask, and if it turns out to be in use, list every use and ask again.
import { ApiError } from '../api/ApiError';
import { t } from '../i18n';
import { confirm } from './dialogs';
import { toast } from './toast';

type Deletion = {
  name: string;
  message?: string;
  /** Sends the request with this query: `(query) => save(route, { params, query })`. */
  remove: (query: { force?: 'true' }) => Promise<unknown>;
};

async function removeAskingAboutUses({ name, remove }: Deletion): Promise<boolean> {
  try {
    await remove({});
    return true;
  } catch (error) {
    if (!(error instanceof ApiError) || error.usedBy.length === 0) throw error;
    const force = await confirm({
      title: t('common.delete.inUse', { name }),
      message: t('common.delete.inUseMessage', { count: error.usedBy.length }),
      lines: error.usedBy.map((use) => t(`common.delete.use.${use.type}`, { name: use.name })),
      confirmLabel: t('common.delete.anyway'),
      destructive: true,
    });
    if (force) await remove({ force: 'true' });
    return force;
  }
}

/** Resolves to whether it was deleted. A refusal is shown as a toast. */
export async function confirmDelete(deletion: Deletion): Promise<boolean> {
  const { name, message = t('common.delete.message') } = deletion;
  const title = t('common.delete.title', { name });
  if (
    !(await confirm({ title, message, confirmLabel: t('common.action.delete'), destructive: true }))
  )
    return false;
  try {
    const deleted = await removeAskingAboutUses(deletion);
    if (deleted) toast.success(t('common.delete.done', { name }));
    return deleted;
  } catch (error) {
    toast.error(error);
    return false;
  }
}
