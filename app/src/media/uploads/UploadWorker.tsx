// Keeps uploads going on every tab, and tells other views when a batch has ended.
import { useEffect } from 'react';
import { rootNav } from '../../navigation/useNav';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { queueFiles } from './chooseUploads';
import { interruptedPick } from './device/chooseFiles';
import { runQueue } from './runQueue';
import { NONE_DONE, useUploads } from './store';
import { isUnderWay } from './upload';

function announceBatches(): () => void {
  return useUploads.subscribe(({ uploads, done }, before) => {
    if (uploads.some(isUnderWay) || !before.uploads.some(isUnderWay)) return;
    useUploads.setState({ done: NONE_DONE });
    // Fewer uploads and none more done: the last was cancelled.
    if (uploads.length < before.uploads.length && done === before.done) return;
    // These two show it themselves, and a toast would cover their buttons.
    if (['Media', 'AssetDetail'].includes(rootNav.getCurrentRoute()?.name ?? '')) return;
    if (uploads.length > 0) toast.info(t('media.uploads.attention', { count: uploads.length }));
    else if (done.count > 0) toast.success(t('media.uploads.done', { count: done.count }));
  });
}

export function UploadWorker(): null {
  useEffect(announceBatches, []);
  useEffect(runQueue, []);
  useEffect(() => {
    interruptedPick()
      .then((files) => queueFiles(files, { folder_id: null }))
      .catch(toast.error);
  }, []);
  return null;
}
