import * as Location from 'expo-location';

import { createLocationService } from '@/device/location';

import { createNativeLocation } from './native-location';

jest.mock('expo-location');

const native = jest.mocked(Location);
const service = createLocationService();
const removeWatcher = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  native.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  native.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  native.watchPositionAsync.mockResolvedValue({ remove: removeWatcher });
});

describe('permission', () => {
  test('combines the foreground and the background status', async () => {
    expect(await service.getPermission()).toEqual({
      foreground: 'granted',
      isBackgroundGranted: true,
      isApproximate: false,
    });
  });

  test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
    'is approximate with %j',
    async (details) => {
      native.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

      expect(await service.getPermission()).toMatchObject({ isApproximate: true });
    },
  );

  test('stays foreground-only when the background calls reject, as in Expo Go', async () => {
    native.requestBackgroundPermissionsAsync.mockRejectedValue(new Error('Not in the manifest'));
    native.getBackgroundPermissionsAsync.mockRejectedValue(new Error('Not in the manifest'));

    expect(await service.requestBackgroundPermission()).toMatchObject({
      foreground: 'granted',
      isBackgroundGranted: false,
    });
  });
});

describe('the current fix', () => {
  test('has the position, accuracy and time of the native location', async () => {
    native.getCurrentPositionAsync.mockResolvedValue(createNativeLocation());

    expect(await service.getCurrentFix()).toEqual({
      lat: 51.5,
      lng: -0.04,
      accuracyM: 8,
      timestamp: Date.now(),
    });
  });

  test('is null when the location is over 2 minutes old', async () => {
    native.getCurrentPositionAsync.mockResolvedValue(createNativeLocation({ ageMs: 120_001 }));

    expect(await service.getCurrentFix()).toBeNull();
  });

  test('is null when the native call rejects', async () => {
    native.getCurrentPositionAsync.mockRejectedValue(new Error('Location unavailable'));

    expect(await service.getCurrentFix()).toBeNull();
  });

  test('is null when no location arrives within 15 seconds', async () => {
    native.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const fix = service.getCurrentFix();
    jest.advanceTimersByTime(15_000);

    expect(await fix).toBeNull();
  });
});

describe('a watcher', () => {
  async function startWatcher() {
    const onFix = jest.fn();
    const onError = jest.fn();
    const unsubscribe = await service.watchFixes(onFix, onError);
    const [options, emitLocation, emitError] = native.watchPositionAsync.mock.lastCall;
    return { onFix, onError, unsubscribe, options, emitLocation, emitError };
  }

  test('has no distance filter, so Android also reports a resting dog', async () => {
    const { options } = await startWatcher();

    expect(options).toMatchObject({ timeInterval: 15_000, distanceInterval: 0 });
  });

  test('reports only recent locations', async () => {
    const { onFix, emitLocation } = await startWatcher();

    emitLocation(createNativeLocation({ latitude: 1, ageMs: 600_000 }));
    emitLocation(createNativeLocation({ latitude: 2 }));

    expect(onFix.mock.calls).toEqual([[expect.objectContaining({ lat: 2 })]]);
  });

  test('is removed on unsubscribe', async () => {
    const { unsubscribe } = await startWatcher();

    unsubscribe();

    expect(removeWatcher).toHaveBeenCalled();
  });

  test('ends with onError after a native error', async () => {
    const { onError, emitError } = await startWatcher();

    await emitError('kCLErrorDomain');

    expect(removeWatcher).toHaveBeenCalled();
    expect(onError).toHaveBeenCalled();
  });
});
