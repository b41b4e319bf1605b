// What a layout and its zones are called.
import type { ContentCard } from '@signage/core/content/api';
import type { LayoutInput } from '@signage/core/layouts/api';
import { orientationOf, type Zone } from '@signage/core/layouts/zones';
import { t } from '../services/i18n';

export const ZONE_ICONS: Record<Zone['type'], string> = {
  text: 'format-text',
  media: 'image-outline',
  app: 'puzzle-outline',
};

export function summaryOf(design: LayoutInput): string {
  return t(`common.programme.${orientationOf(design)}`, { count: design.zones.length });
}

export function cardIn(cards: ContentCard[], zone: Zone): ContentCard | undefined {
  return cards.find(({ id }) => id === zone.ref_id);
}

export function nameOfZone(zone: Zone, cards: ContentCard[]): string {
  if (zone.type !== 'text') return cardIn(cards, zone)?.name ?? t(`layouts.type.${zone.type}`);
  const letters = [...(zone.text ?? '').replace(/\s+/g, ' ').trim()];
  if (letters.length === 0) return t(zone.background ? 'layouts.type.block' : 'layouts.type.text');
  return letters.length > 60 ? `${letters.slice(0, 60).join('')}…` : letters.join('');
}
