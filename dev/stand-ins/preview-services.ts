import type { SecureStorage, Services } from '@/lib/services';

import { BrowserDatePicker } from './browser-date-picker';
import { createBrowserPhotos } from './browser-photos';
import type { DeviceSettings, DeviceState } from './device-state';
import { TownMap } from './map/town-map';
import { createSimulatedDevice, type DeviceControls } from './simulated-device';
import { TOWN_CENTER } from './town-center';

const DEVICE_STATE_KEY = 'preview.device';

export interface PreviewOptions {
  apiUrl?: string;
  /** Applies to the first load. After a reload the device keeps its state, as a phone does. */
  device?: Partial<DeviceSettings>;
}

declare global {
  interface Window {
    /** Set by a test before the page loads. */
    wagalongOptions?: PreviewOptions;
    /** Controls the simulated phone from a test or the browser console. */
    wagalongDevice: DeviceControls;
  }
}

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export function createPreviewServices(options: PreviewOptions = {}): {
  services: Services;
  device: DeviceControls;
} {
  const savedState: Partial<DeviceState> = JSON.parse(
    localStorage.getItem(DEVICE_STATE_KEY) ?? '{}',
  );
  const { services, device } = createSimulatedDevice({
    position: TOWN_CENTER,
    ...options.device,
    ...savedState,
    watcherCount: 0,
  });
  device.subscribeToState((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));

  return {
    device,
    services: {
      ...services,
      apiUrl:
        options.apiUrl || process.env.EXPO_PUBLIC_API_URL || `http://${location.hostname}:8000`,
      secureStorage,
      photos: createBrowserPhotos(device),
      MapView: TownMap,
      DatePicker: BrowserDatePicker,
    },
  };
}
