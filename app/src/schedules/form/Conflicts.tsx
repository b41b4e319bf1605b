// What the rule in the form hides and is hidden by, and whether it can play at all.
import type { ConflictReport } from '@signage/core/schedules/answers';
import type { DraftRule } from '@signage/core/schedules/rule';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { NotLoaded } from '../../components/NotLoaded';
import { t } from '../../services/i18n';
import { FieldGroup } from '../fields/FieldGroup';
import { sayMoment } from '../words';
import { ConflictCard } from './ConflictCard';

type Props = { draft: DraftRule | undefined; query: UseQueryResult<ConflictReport> };

/** The answer names the instant at which it was asked, which is a moment ago. */
const AT_ONCE_MS = 5000;

function sayStart({ first_play, screen_count }: ConflictReport): string | null {
  if (!first_play) return null;
  if (screen_count === 0) return t('schedules.conflicts.noScreens');
  const now = Date.now();
  const screens = t('schedules.screens', { count: screen_count });
  return Date.parse(first_play.at) < now + AT_ONCE_MS
    ? t('schedules.conflicts.playsNow', { screens })
    : t('schedules.conflicts.firstPlay', {
        screens,
        moment: sayMoment(first_play.at, first_play.time_zone, now),
      });
}

export function Conflicts({ draft, query }: Props): ReactElement {
  const title = t('schedules.conflicts.title');
  const report = query.data;
  if (!draft || !report || query.error) {
    return (
      <FieldGroup title={title}>
        {draft ? <NotLoaded query={query} /> : <Hint>{t('schedules.conflicts.waiting')}</Hint>}
      </FieldGroup>
    );
  }
  const { never, hides, hidden_by, shut_out_count } = report;
  const unlisted = hides.count + hidden_by.count - hides.items.length - hidden_by.items.length;
  const warning = { tone: 'warning', icon: 'alert-outline' } as const;
  return (
    <FieldGroup title={title}>
      {never ? (
        <Notice
          tone="danger"
          icon="cancel"
          text={t('schedules.conflicts.never')}
          detail={t(`schedules.conflicts.neverBecause.${never}`)}
        />
      ) : (
        <Hint>{sayStart(report)}</Hint>
      )}
      {shut_out_count > 0 && (
        <Notice {...warning} text={t('schedules.conflicts.shutOut', { count: shut_out_count })} />
      )}
      {report.sometimes_empty && (
        <Notice {...warning} text={t('schedules.conflicts.sometimesEmpty')} />
      )}
      {[...hidden_by.items, ...hides.items].map((conflict, index) => (
        <ConflictCard
          key={conflict.rule.id}
          conflict={conflict}
          priority={draft.priority}
          loses={index < hidden_by.items.length}
        />
      ))}
      {unlisted > 0 && <Hint>{t('schedules.conflicts.more', { count: unlisted })}</Hint>}
    </FieldGroup>
  );
}
