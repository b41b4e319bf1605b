// A conflict report in one line.
import type { ConflictReport } from '@signage/core/schedules/answers';
import { t } from '../../services/i18n';
import type { Tone } from '../../theme';

export type Verdict = { label: string; tone: Tone; icon: string };

export function verdictOf({ never, hides, hidden_by, sometimes_empty }: ConflictReport): Verdict {
  if (never) return { label: t('schedules.conflicts.never'), tone: 'danger', icon: 'cancel' };
  const label = [
    hidden_by.count > 0 && t('schedules.conflicts.hiddenBy', { count: hidden_by.count }),
    hides.count > 0 && t('schedules.conflicts.hides', { count: hides.count }),
    sometimes_empty && t('schedules.conflicts.runsOut'),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!label) return { label: t('schedules.conflicts.none'), tone: 'good', icon: 'check' };
  const warns = hidden_by.count > 0 || sometimes_empty || hides.items.some(({ whole }) => whole);
  return { label, tone: warns ? 'warning' : 'info', icon: 'layers-outline' };
}
