// Asks support to activate the plan, as a ticket like any other.
import { confirm } from '../services/feedback/dialogs';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';
import { queueMessage } from './outbox';

/** Resolves to whether it was asked for. */
export async function requestActivation(name: string): Promise<boolean> {
  const wanted = await confirm({
    title: t('support.activation.title', { name }),
    message: t('support.activation.hint'),
    confirmLabel: t('support.activation.confirm'),
  });
  if (!wanted) return false;
  try {
    const message = t('support.activation.message', { name });
    await queueMessage({ message, screen_id: null, screen_name: null });
    return true;
  } catch (error) {
    toast.error(error);
    return false;
  }
}
