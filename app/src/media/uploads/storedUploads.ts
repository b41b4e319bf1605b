// The queue in storage, a key for each upload, so that two browser windows never overwrite each other.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Upload } from './upload';

const PREFIX = 'upload:';
const keyOf = ({ account, id }: Upload): string => `${PREFIX}${account}:${id}`;

// With no room to store it, an upload still runs; it only cannot outlive the app.
const ignore = (): void => undefined;

export function storeUpload(upload: Upload): void {
  AsyncStorage.setItem(keyOf(upload), JSON.stringify(upload)).catch(ignore);
}

export function eraseUpload(upload: Upload): void {
  AsyncStorage.removeItem(keyOf(upload)).catch(ignore);
}

/** Of every account on this device, oldest first. */
export async function readUploads(): Promise<Upload[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const rows = await AsyncStorage.multiGet(keys.sort());
  return rows.flatMap(([, json]) => (json ? [JSON.parse(json) as Upload] : []));
}
