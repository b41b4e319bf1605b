// Asks where the files are, then opens that picker.
import { File } from 'expo-file-system';
import { showActions } from '../../../services/feedback/dialogs';
import { t } from '../../../services/i18n';
import { usePicking } from '../store';
import type { PickedFile } from '../upload';
import { pickDocuments } from './pickDocuments';
import { interruptedPhotos, pickPhotos } from './pickPhotos';

// Android reports the size of the original, or none, and it is the copy that is sent.
const measured = (files: Omit<PickedFile, 'bytes'>[]): PickedFile[] =>
  files.map((file) => ({ ...file, bytes: new File(file.uri).size }));

export async function interruptedPick(): Promise<PickedFile[]> {
  return measured(await interruptedPhotos());
}

export function chooseFiles(multiple: boolean, onPicked: (files: PickedFile[]) => unknown): void {
  const from = (pick: typeof pickPhotos) => async () => {
    usePicking.setState((open) => open + 1);
    try {
      await onPicked(measured(await pick(multiple)));
    } finally {
      usePicking.setState((open) => open - 1);
    }
  };
  showActions(t('media.source.title'), [
    {
      label: t('media.source.photos'),
      hint: t('media.source.photosHint'),
      icon: 'image-multiple-outline',
      onPress: from(pickPhotos),
    },
    {
      label: t('media.source.files'),
      hint: t('media.source.filesHint'),
      icon: 'folder-outline',
      onPress: from(pickDocuments),
    },
  ]);
}
