// The phone's photo library, giving files in the types that the server takes.
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { confirm } from '../../../services/feedback/dialogs';
import { t } from '../../../services/i18n';
import type { PickedFile } from '../upload';

type Picked = Omit<PickedFile, 'bytes'>;

/** Android hands these over as they are, whatever the picker is asked for. */
const NEEDS_JPEG = /^image\/(hei[cf]|avif|tiff|bmp)/;

async function explainDenial(): Promise<void> {
  const wantsSettings = await confirm({
    title: t('media.permission.title'),
    message: `${t('media.permission.denied')} ${t('media.permission.files')}`,
    confirmLabel: t('media.permission.open'),
  });
  if (wantsSettings) await Linking.openSettings();
}

async function toJpeg({ name, uri }: Picked): Promise<Picked> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })
    .finally(() => image.release());
  return { name: `${name.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg', uri: saved.uri };
}

export async function pickPhotos(multiple: boolean): Promise<Picked[]> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
    await explainDenial();
    return [];
  }
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: multiple,
    orderedSelection: true,
    quality: 1,
    // Without these two, an iPhone gives HEIC and MOV.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    videoExportPreset: ImagePicker.VideoExportPreset.H264_3840x2160,
  });
  const files: Picked[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const { uri, fileName, mimeType } of assets ?? []) {
    const file = { uri, name: fileName ?? new File(uri).name, mime: mimeType ?? '' };
    // One that cannot be converted goes on as it is, and is refused by name.
    files.push(NEEDS_JPEG.test(file.mime) ? await toJpeg(file).catch(() => file) : file);
  }
  return files;
}
