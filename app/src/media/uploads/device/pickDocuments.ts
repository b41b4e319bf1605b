// The system's file picker.
import { ACCEPTED_TYPES } from '@signage/core/media/rules';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../upload';

export async function pickDocuments(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: ACCEPTED_TYPES.map(({ mime }) => mime),
    multiple,
    // Android's leave to read the original ends with the app, and an upload may outlast that.
    copyToCacheDirectory: true,
    base64: false,
  });
  return (assets ?? []).map(({ name, mimeType = '', size = 0, uri, file }) => ({
    name,
    mime: mimeType,
    bytes: size,
    uri,
    blob: file,
  }));
}
