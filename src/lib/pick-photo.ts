import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalPhoto, PhotoSource } from './services';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Resolves to a resized JPEG without EXIF, in temporary storage. */
export async function encodeJpeg(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, so the decoded image is measured.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_SIDE_PX) {
    const size = image.width >= image.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX };
    image = await context.resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, width: saved.width, height: saved.height };
}

/**
 * Resolves to the URI of a temporary copy, or to null when the owner cancels. The copy can be HEIC
 * and keeps the GPS position in its EXIF, so pass it to `encodeJpeg` and never upload it.
 */
export async function pickRawPhoto(source: PhotoSource): Promise<string | null> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const result = await launchPicker({ mediaTypes: ['images'] });
  return result.canceled ? null : result.assets[0].uri;
}
