// Why a screen plays what it does, in a sentence.
import type { Explanation } from '@signage/core/schedules/answers';
import { t } from '../../services/i18n';
import { quoted, sayHours, sayList, sayMoment } from '../words';

export const sayContent = (name: string | null | undefined): string =>
  name ? quoted(name) : t('schedules.why.idleImage');

const NAMED = 3;

function sayEmpty({ passed_over }: Explanation): string | null {
  const count = passed_over.length;
  const names = passed_over.slice(0, NAMED).map(({ name }) => quoted(name));
  return count > 0 ? t('schedules.why.empty', { count, names: sayList(names, count) }) : null;
}

export function sayWhy(explanation: Explanation): string {
  const { source, content, rule } = explanation.current;
  const name = content?.name;
  const empty = sayEmpty(explanation);
  if (source === 'assigned' || source === 'idle') {
    return empty
      ? t(`schedules.why.${source}Instead`, { name, empty })
      : t(`schedules.why.${source}`, { name });
  }
  if (!rule) return t('schedules.why.takeover', { name });
  const count = explanation.hidden_count;
  const why = t(count > 0 ? 'schedules.why.ruleOver' : 'schedules.why.rule', {
    name,
    count,
    priority: rule.priority,
    target: t(`schedules.why.target.${rule.target_type}`, { name: rule.target_name }),
    when: sayHours(rule),
  });
  return empty ? `${why} ${empty}.` : why;
}

export function sayNext({ next, time_zone }: Explanation, now: number): string {
  if (!next) return t('schedules.why.noChange');
  const content = sayContent(next.content?.name);
  return t('schedules.why.next', { content, moment: sayMoment(next.at, time_zone, now) });
}
