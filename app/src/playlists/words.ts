// Playlists, their items and their changes in words.
import type { ContentCard } from '@signage/core/content/api';
import { slotSeconds } from '@signage/core/playlists/items';
import { DateTime } from 'luxon';
import { writeDate } from '../schedules/words';
import { formatDate, formatDuration } from '../services/format';
import { t } from '../services/i18n';
import type { Change } from './draft/changes';
import { secondsOf, type Cards, type Design, type DraftItem } from './draft/design';
import { writeDuration } from './draft/duration';

const hasEnded = ({ end_date }: DraftItem): boolean =>
  !!end_date && end_date < DateTime.now().toISODate();

/** Screens pass over it, and will go on doing so unless something changes. */
export const isLeftOut = (item: DraftItem, card: ContentCard): boolean =>
  !card.ready || hasEnded(item);

function datesOf(item: DraftItem): string | undefined {
  const { start_date, end_date } = item;
  const [from, until] = [start_date, end_date].map((date) => date && writeDate(date, 'd MMM'));
  if (hasEnded(item)) return t('playlists.item.ended', { until });
  if (from && until) return t('playlists.item.between', { from, until });
  if (from) return t('playlists.item.from', { from });
  return until ? t('playlists.item.until', { until }) : undefined;
}

/** "Until 5 Jan · Video · Sound" */
export function describeItem(item: DraftItem, card: ContentCard): string {
  const { page_count: count } = card;
  return [
    !card.ready && t('playlists.item.notReady'),
    datesOf(item),
    count
      ? t('playlists.item.pages', {
          count,
          total: writeDuration(slotSeconds(secondsOf(item, card) ?? 0, count)),
        })
      : t(`playlists.kind.${card.kind}`),
    item.fit === 'fill' && t('playlists.item.fill'),
    item.sound && t('playlists.item.sound'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeChange(change: Change, after: Design, cards: Cards): string {
  if (!('item' in change)) {
    return change.kind === 'transition'
      ? t(`playlists.change.${after.transition}`)
      : t(`playlists.change.${change.kind}`, { name: after.name });
  }
  const { item } = change;
  const card = cards.get(item.item_id);
  if (change.kind !== 'setting')
    return t(`playlists.change.${change.kind}`, { name: card?.name ?? t('playlists.change.gone') });
  const name = card?.name ?? t('playlists.item.deleted');
  const { setting } = change;
  if (setting === 'fit') return t(`playlists.change.${item.fit}`, { name });
  if (setting === 'sound') return t(`playlists.change.${item.sound ? 'sound' : 'muted'}`, { name });
  if (setting === 'duration') {
    const value = formatDuration(secondsOf(item, card) ?? 0);
    return t('playlists.change.duration', { name, value });
  }
  const date = item[setting];
  const value = date ? formatDate(date) : t('playlists.change.noDate');
  return t(`playlists.change.${setting}`, { name, value });
}
