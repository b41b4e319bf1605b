// A playlist or a layout in a few words.
import type { LayoutDetail } from '@signage/core/layouts/api';
import { formatDuration } from '../services/format';
import { t } from '../services/i18n';

export function summarisePlaylist(count: number, loopSeconds: number): string {
  return count === 0
    ? t('common.programme.noItems')
    : t('common.programme.items', { count, length: formatDuration(loopSeconds) });
}

export function summariseLayout({ width, height, zones }: LayoutDetail): string {
  const shape = width > height ? 'landscape' : 'portrait';
  return t(`common.programme.${shape}`, { count: zones.length });
}
