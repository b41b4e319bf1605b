// How a screen's status is shown: a word, an icon with a shape of its own, and a tint.
import type { CommandKind } from '@signage/core/device/api';
import type { Screen, ScreenStatus } from '@signage/core/screens/screen';
import { useOnline } from '../services/connection';
import { t } from '../services/i18n';
import type { Tone } from '../theme';

export const STATUSES = ['online', 'offline', 'attention', 'unpaired'] as const;

type Look = { icon: string; tone: Tone };

export const STATUS_LOOK: Record<ScreenStatus, Look> = {
  online: { icon: 'check-circle', tone: 'good' },
  offline: { icon: 'power-plug-off', tone: 'danger' },
  attention: { icon: 'alert', tone: 'warning' },
  unpaired: { icon: 'link-variant-off', tone: 'neutral' },
};

export const COMMAND_ICONS: Record<CommandKind, string> = {
  restart: 'restart',
  refresh: 'cloud-sync-outline',
  identify: 'crosshairs-question',
};

/** Grey while the app is offline, since the status may no longer be true. */
export function useStatusLook(status: ScreenStatus): Look & { label: string } {
  const { icon, tone } = STATUS_LOOK[status];
  return { icon, tone: useOnline() ? tone : 'neutral', label: t(`screens.status.${status}`) };
}

export function downloadShare({ download }: Screen): number | null {
  return download && Math.min(download.done_bytes / Math.max(download.total_bytes, 1), 1);
}

export function describeDownload(screen: Screen): string | null {
  const share = downloadShare(screen);
  return share === null ? null : t('screens.downloading', { percent: Math.floor(share * 100) });
}

export function describeAssigned(screen: Screen): string {
  return (
    screen.assigned_name ??
    t(
      screen.assigned_type === 'schedule'
        ? 'screens.assign.schedule'
        : 'screens.assign.nothingAssigned',
    )
  );
}
