// The whole queue, with what needs an answer first.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EditButton } from '../../../components/EditControls';
import { PagedList } from '../../../components/lists/PagedList';
import { localList } from '../../../components/overlays/PickerSheet';
import { Sheet } from '../../../components/overlays/Sheet';
import { confirm } from '../../../services/feedback/dialogs';
import { t } from '../../../services/i18n';
import { space } from '../../../theme';
import { cancelUpload, retryUpload } from '../chooseUploads';
import { useUploads } from '../store';
import { canRetry, isUnderWay, type Upload } from '../upload';
import { UploadRow } from './UploadRow';

type Props = { onOpenAsset: (id: string) => void; onClose: () => void };

const unfinished = (uploads: Upload[]): Upload[] =>
  uploads.filter(({ state }) => state !== 'duplicate');

// From the back, so that no waiting file is started in a place just freed.
const removeAll = (): Promise<unknown> =>
  Promise.all(unfinished(useUploads.getState().uploads).reverse().map(cancelUpload));

async function cancelAll(): Promise<void> {
  const sure = await confirm({
    title: t('media.uploads.cancelAllTitle'),
    message: t('media.uploads.cancelAllMessage'),
    confirmLabel: t('media.uploads.cancelAll'),
    cancelLabel: t('media.uploads.keepGoing'),
    destructive: true,
  });
  if (sure) await removeAll();
}

export function UploadsSheet({ onOpenAsset, onClose }: Props): ReactElement {
  const uploads = useUploads((queue) => queue.uploads);
  const rows = [...uploads.filter((upload) => !isUnderWay(upload)), ...uploads.filter(isUnderWay)];
  const failed = uploads.filter(canRetry);
  // With only refused files left, there is nothing to cancel and nothing to lose.
  const resumable = failed.length > 0 || uploads.some(isUnderWay);
  useEffect(() => {
    if (uploads.length === 0) onClose();
  }, [uploads.length, onClose]);

  return (
    <Sheet
      tall
      title={t('media.uploads.title')}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          {unfinished(uploads).length > 0 && (
            <Button
              destructive={resumable}
              mode="text"
              label={t(resumable ? 'media.uploads.cancelAll' : 'media.uploads.clearFailed')}
              onPress={resumable ? cancelAll : removeAll}
            />
          )}
          {failed.length > 0 && (
            <EditButton
              label={t('media.uploads.retryAll')}
              onPress={() => failed.forEach(retryUpload)}
            />
          )}
        </View>
      }>
      <PagedList
        list={localList(rows)}
        empty={{ icon: 'check', title: t('media.uploads.none') }}
        refreshControl={undefined}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <UploadRow
            upload={item}
            onOpenAsset={(id) => {
              onClose();
              onOpenAsset(id);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.xs },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
});
