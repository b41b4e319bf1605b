// Pause, duplicate and delete, as the list and the form both offer them.
import { ruleRoutes } from '@signage/core/schedules/api';
import type { ScheduleRule } from '@signage/core/schedules/rule';
import type { Nav } from '../../navigation/useNav';
import { save } from '../../services/api/hooks';
import { confirm, showActions } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';

async function togglePause({ id, paused }: ScheduleRule): Promise<void> {
  await save(ruleRoutes.update, { params: { id }, body: { paused: !paused } });
  toast.success(t(paused ? 'schedules.rule.didResume' : 'schedules.rule.didPause'));
}

async function remove({ id, content_name: name }: ScheduleRule): Promise<boolean> {
  const sure = await confirm({
    title: t('schedules.rule.deleteTitle'),
    message: t('schedules.rule.deleteMessage', { name }),
    confirmLabel: t('common.action.delete'),
    destructive: true,
  });
  if (!sure) return false;
  await save(ruleRoutes.remove, { params: { id } });
  toast.success(t('schedules.rule.deleted'));
  return true;
}

export function showRuleActions(rule: ScheduleRule, nav: Nav, onDeleted?: () => void): void {
  showActions(rule.content_name, [
    {
      label: t(rule.paused ? 'schedules.rule.resume' : 'schedules.rule.pause'),
      icon: rule.paused ? 'play-outline' : 'pause',
      onPress: () => togglePause(rule),
    },
    {
      label: t('common.action.duplicate'),
      icon: 'content-copy',
      onPress: () => nav.push('ScheduleRule', { copy_of: rule.id }),
    },
    {
      label: t('common.action.delete'),
      icon: 'delete-outline',
      destructive: true,
      onPress: async () => (await remove(rule)) && onDeleted?.(),
    },
  ]);
}
