// A browser's own dialog offers the photo library where there is one.
import { toast } from '../../../services/feedback/toast';
import type { PickedFile } from '../upload';
import { pickDocuments } from './pickDocuments';

export async function interruptedPick(): Promise<PickedFile[]> {
  return [];
}

export function chooseFiles(multiple: boolean, onPicked: (files: PickedFile[]) => unknown): void {
  pickDocuments(multiple).then(onPicked).catch(toast.error);
}
