// The phone's photo library, giving files in the types that the server takes.
import { MP4_FAMILY } from '@signage/core/media/rules';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { confirm } from '../../../services/feedback/dialogs';
import { t } from '../../../services/i18n';
import { saveJpeg } from '../../saveJpeg';
import type { PickedFile } from '../upload';
import { discardPicked } from './keptFiles';

type Picked = Omit<PickedFile, 'bytes'>;

/** The picker can hand these over as they are, whatever it is asked for. */
const NEEDS_JPEG = /^image\/(hei[cf]|avif|tiff|bmp)/;

async function explainDenial(): Promise<void> {
  const wantsSettings = await confirm({
    title: t('media.permission.title'),
    message: `${t('media.permission.denied')} ${t('media.permission.files')}`,
    confirmLabel: t('media.permission.open'),
  });
  if (wantsSettings) await Linking.openSettings();
}

async function toJpeg(photo: Picked): Promise<Picked> {
  const { uri } = await saveJpeg(photo.uri, { compress: 0.92 });
  discardPicked(photo);
  return { name: `${photo.name.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg', uri };
}

async function filesOf({ assets }: ImagePicker.ImagePickerResult): Promise<Picked[]> {
  const files: Picked[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const { uri, fileName, mimeType } of assets ?? []) {
    const mime = (mimeType ?? '').replace(MP4_FAMILY, 'video/mp4');
    const file = { uri, name: fileName ?? new File(uri).name, mime };
    // One that cannot be converted goes on as it is, and is refused by name.
    files.push(NEEDS_JPEG.test(mime) ? await toJpeg(file).catch(() => file) : file);
  }
  return files;
}

/** What was picked while Android, short of memory, had closed the app behind the picker. */
export async function interruptedPhotos(): Promise<Picked[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? filesOf(result) : [];
}

export async function pickPhotos(multiple: boolean): Promise<Picked[]> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
    await explainDenial();
    return [];
  }
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: multiple,
    orderedSelection: true,
    quality: 1,
    // Without these two, an iPhone gives HEIC and MOV.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    videoExportPreset: ImagePicker.VideoExportPreset.H264_3840x2160,
  });
  return filesOf(result);
}
