// Hands a file to the processor for what it really is.
import type { AssetKind } from '@signage/core/media/rules';
import { identify } from './identify';
import { processImage } from './image';
import { processPdf } from './pdf';
import { processVideo } from './video';
import type { Processed, Work } from './work';

const PROCESSORS = { image: processImage, video: processVideo, document: processPdf };

export type ProcessedFile = Processed & { kind: AssetKind; mime: string };

export async function processFile(work: Omit<Work, 'mime'>, bytes: number): Promise<ProcessedFile> {
  const { kind, mime, detected } = await identify(work.path, bytes);
  return { kind, mime, ...(await PROCESSORS[kind]({ ...work, mime: detected })) };
}
