// What to say of a file on its way in, whether this device or another is sending it.
import type { Asset, PendingUpload } from '@signage/core/media/asset';
import { useOnline } from '../../../services/connection';
import { formatBytes } from '../../../services/format';
import { t } from '../../../services/i18n';
import { useProgress } from '../store';
import type { Upload } from '../upload';

export type Status = {
  /** A word or two, for a tile. */
  label: string;
  /** A sentence, for a row. */
  detail: string;
  /** Set while it is under way. */
  share?: number;
  failed?: boolean;
};

function sending(share: number, bytes: number): Status {
  const sizes = { sent: formatBytes(share * bytes), total: formatBytes(bytes) };
  return { label: `${Math.floor(share * 100)}%`, detail: t('media.status.sent', sizes), share };
}

function processing(share: number): Status {
  const label = t('media.status.processing');
  const percent = Math.floor(share * 100);
  return { label, detail: percent ? `${label} · ${percent}%` : label, share: share || 1 };
}

function failed(detail: string | null | undefined): Status {
  const label = t('media.status.failed');
  return { label, detail: detail ?? label, failed: true };
}

function ofLocal(upload: Upload, share: number, online: boolean): Status {
  switch (upload.state) {
    case 'waiting':
      return online
        ? { label: t('media.status.waiting'), detail: t('media.status.waiting'), share }
        : { label: t('media.status.paused'), detail: t('media.status.offline'), share };
    case 'sending':
      return sending(share, upload.bytes);
    case 'processing':
      return processing(share);
    case 'cut':
      return failed(t('media.status.cut'));
    case 'lost':
      return failed(t('media.status.lost'));
    case 'duplicate':
      return { label: '', detail: t('media.duplicate.notice', { name: upload.twin?.name }) };
    default:
      return failed(upload.reason);
  }
}

function ofRemote({ state, progress, bytes, failure_reason }: PendingUpload): Status {
  if (state === 'failed') return failed(failure_reason);
  return state === 'processing' ? processing(progress) : sending(progress, bytes);
}

/** This device's own knowledge is the fresher. */
export function useStatus(upload: Upload | undefined, asset?: Asset): Status | undefined {
  const share = useProgress((shares) => (upload && shares[upload.id]) ?? 0);
  const online = useOnline();
  if (upload) return ofLocal(upload, share, online);
  return asset?.upload ? ofRemote(asset.upload) : undefined;
}
