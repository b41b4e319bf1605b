// Deleting anything: ask first, and remove no use that the question did not list.
import type { Use } from '@signage/core/api/errors';
import { ApiError } from '../api/ApiError';
import { t } from '../i18n';
import { confirm } from './dialogs';
import { toast } from './toast';

type Deletion = {
  name: string;
  message?: string;
  /** Those already known, which saves a second question. */
  uses?: Use[];
  /** Sends the request with this query: `(query) => save(route, { params, query })`. */
  remove: (query: { force?: 'true' }) => Promise<unknown>;
};

function ask({ name, message = t('common.delete.message'), uses }: Deletion): Promise<boolean> {
  const question = uses?.length
    ? {
        title: t('common.delete.inUse', { name }),
        message: t('common.delete.inUseMessage', { count: uses.length }),
        lines: uses.map((use) => t(`common.delete.use.${use.type}`, { name: use.name })),
        confirmLabel: t('common.delete.anyway'),
      }
    : {
        title: t('common.delete.title', { name }),
        message,
        confirmLabel: t('common.action.delete'),
      };
  return confirm({ ...question, destructive: true });
}

async function askAndRemove(deletion: Deletion): Promise<boolean> {
  if (!(await ask(deletion))) return false;
  try {
    await deletion.remove({});
  } catch (error) {
    if (!(error instanceof ApiError) || error.usedBy.length === 0) throw error;
    const listed = new Set(deletion.uses?.map(({ id }) => id));
    if (error.usedBy.some(({ id }) => !listed.has(id)))
      return askAndRemove({ ...deletion, uses: error.usedBy });
    await deletion.remove({ force: 'true' });
  }
  return true;
}

/** Resolves to whether it was deleted. A refusal is shown as a toast. */
export async function confirmDelete(deletion: Deletion): Promise<boolean> {
  try {
    const deleted = await askAndRemove(deletion);
    if (deleted) toast.success(t('common.delete.done', { name: deletion.name }));
    return deleted;
  } catch (error) {
    toast.error(error);
    return false;
  }
}
