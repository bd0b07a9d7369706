import { uploadMedia } from '@/api/sdk.gen';
import type { LocalPhoto, PhotoService } from '@/lib/services';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves to the photo's relative URL. `onProgress` receives a fraction from 0 to 1. */
export async function uploadPhoto(
  photos: PhotoService,
  photo: LocalPhoto,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const form = await photos.createUploadForm(photo);
  const { data } = await uploadMedia({
    // The generated serializer stringifies a native file part, so `form` replaces this body.
    body: { file: new Blob() },
    bodySerializer: () => form,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return data.url;
}
