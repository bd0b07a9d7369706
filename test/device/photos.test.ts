import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photoService } from '@/device/photos';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);
const resize = jest.fn().mockReturnThis();
const saveAsync = jest.fn(async () => {
  const file = new File(Paths.cache, 'encoded.jpg');
  file.create();
  return { uri: file.uri, width: 800, height: 600 };
});

const rawFile = new File(Paths.cache, 'raw.heic');

async function pickFromGallery(size = { width: 800, height: 600 }) {
  rawFile.create();
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: rawFile.uri }] });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync: async () => ({ ...size, saveAsync }) });
  return (await photoService.pickPhoto('gallery')).photo;
}

afterEach(() => photoService.clearPhotos());

test.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
])('a photo of %j is resized to %j', async (size, expected) => {
  await pickFromGallery(size);

  expect(resize).toHaveBeenCalledWith(expected);
});

test('a small photo is not enlarged', async () => {
  await pickFromGallery({ width: 800, height: 600 });

  expect(resize).not.toHaveBeenCalled();
});

test('a small photo is still re-encoded as JPEG, which removes its EXIF position', async () => {
  await pickFromGallery({ width: 800, height: 600 });

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('the picker’s copy, which has the EXIF position, is deleted', async () => {
  await pickFromGallery();

  expect(rawFile.exists).toBe(false);
});

test('the picker’s copy is also deleted when encoding fails', async () => {
  saveAsync.mockRejectedValueOnce(new Error('Disk full'));

  await expect(pickFromGallery()).rejects.toThrow('Disk full');

  expect(rawFile.exists).toBe(false);
});

test('a picked photo is stored in the document directory', async () => {
  const photo = await pickFromGallery();

  expect(photo.uri).toBe(`${Paths.document.uri}photos/encoded.jpg`);
  expect(new File(photo.uri).exists).toBe(true);
});

test('closing the picker is reported as cancelled', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoService.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
});

test('the camera does not open without permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoService.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the upload part points into the current document directory after an app update', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await photoService.createUploadForm({ uri: 'file:///old-container/photos/queued.jpg' });

  expect(append).toHaveBeenCalledWith('file', {
    uri: `${Paths.document.uri}photos/queued.jpg`,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('a saved URI resolves into the current document directory after an app update', () => {
  expect(photoService.resolvePhotoUri('file:///old-container/photos/queued.jpg')).toBe(
    `${Paths.document.uri}photos/queued.jpg`,
  );
});

test('a photo can be deleted twice', async () => {
  const photo = await pickFromGallery();

  await photoService.deletePhoto(photo);
  await photoService.deletePhoto(photo);

  expect(new File(photo.uri).exists).toBe(false);
});

test('clearing removes the stored photos and both image caches', async () => {
  const photo = await pickFromGallery();

  await photoService.clearPhotos();

  expect(new File(photo.uri).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});
