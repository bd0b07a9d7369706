import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { requestCameraPermissionsAsync } from 'expo-image-picker';

import { encodeJpeg, pickRawPhoto } from '@/lib/pick-photo';
import type { PhotoService } from '@/lib/services';

declare global {
  interface FormData {
    /** React Native's file part, which its networking layer streams from `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** The system may purge the cache directory while a photo is still queued. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

/** Uses only the file name, because an iOS app update changes the document directory's path. */
function getPhotoFile(uri: string): File {
  return new File(getPhotoDirectory(), Paths.basename(uri));
}

export const photoService: PhotoService = {
  async pickPhoto(source) {
    // The system's gallery picker needs no permission. The iOS camera does not prompt by itself.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const rawUri = await pickRawPhoto(source);
    if (!rawUri) return { status: 'cancelled' };
    const photo = await encodeJpeg(rawUri).finally(() => new File(rawUri).delete());

    getPhotoDirectory().create({ idempotent: true });
    const storedFile = getPhotoFile(photo.uri);
    await new File(photo.uri).move(storedFile);
    return { status: 'picked', photo: { ...photo, uri: storedFile.uri } };
  },

  resolvePhotoUri: (uri) => getPhotoFile(uri).uri,
  async createUploadForm(photo) {
    const form = new FormData();
    form.append('file', {
      uri: getPhotoFile(photo.uri).uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
    return form;
  },

  async deletePhoto(photo) {
    const file = getPhotoFile(photo.uri);
    if (file.exists) file.delete();
  },

  async clearPhotos() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
