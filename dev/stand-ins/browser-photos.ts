import { encodeJpeg, pickRawPhoto } from '@/lib/pick-photo';
import type { PhotoService } from '@/lib/services';

import type { DeviceControls } from './simulated-device';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A photo is a data URL, so it survives a reload wherever the app stores it, and has no file. */
export function createBrowserPhotos(device: DeviceControls): PhotoService {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && !device.requestPermission('camera')) return { status: 'denied' };
      const rawUri = await pickRawPhoto(source);
      if (!rawUri) return { status: 'cancelled' };
      const photo = await encodeJpeg(rawUri);
      const uri = await encodeDataUrl(await readBlob(photo.uri));
      return { status: 'picked', photo: { ...photo, uri } };
    },
    resolvePhotoUri: (uri) => uri,
    async createUploadForm(photo) {
      const form = new FormData();
      form.append('file', await readBlob(photo.uri), 'photo.jpg');
      return form;
    },
    async deletePhoto() {},
    async clearPhotos() {},
  };
}
