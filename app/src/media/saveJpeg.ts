// A picture that the phone can decode, saved as a JPEG in its cache.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageResult, SaveOptions } from 'expo-image-manipulator';

/** The bitmaps are freed at once: they take tens of megabytes that the collector does not see. */
export async function saveJpeg(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  options: Omit<SaveOptions, 'format'>,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ ...options, format: SaveFormat.JPEG }).finally(() => image.release());
}
