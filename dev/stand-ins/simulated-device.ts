import { createStore } from 'zustand/vanilla';

import type { Services, SystemService, Unsubscribe } from '@/lib/services';

import {
  DEFAULT_DEVICE_STATE,
  type DeviceSettings,
  type DeviceState,
  type PermissionName,
  requestPermission,
} from './device-state';
import { createSimulatedLocation, type LocationControls } from './simulated-location';
import { createSimulatedNotifications, type NotificationControls } from './simulated-notifications';

export interface DeviceControls extends LocationControls, NotificationControls {
  getState(): DeviceState;
  updateSettings(settings: Partial<DeviceSettings>): void;
  subscribeToState(listener: (state: DeviceState) => void): Unsubscribe;
  requestPermission(name: PermissionName): boolean;
}

/** The services that the browser preview and the Jest tests simulate in the same way. */
export function createSimulatedDevice(
  initialState: Partial<DeviceState> & Pick<DeviceState, 'position'>,
): { services: Pick<Services, 'location' | 'notifications' | 'system'>; device: DeviceControls } {
  const store = createStore<DeviceState>(() => ({ ...DEFAULT_DEVICE_STATE, ...initialState }));
  const location = createSimulatedLocation(store);
  const notifications = createSimulatedNotifications(store);

  const system: SystemService = {
    async shareText(message) {
      store.setState((state) => ({ shares: [...state.shares, message] }));
    },
    async openSettings() {
      store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
    },
  };

  return {
    services: { location: location.service, notifications: notifications.service, system },
    device: {
      ...location.controls,
      ...notifications.controls,
      getState: store.getState,
      updateSettings: (settings) => store.setState(settings),
      subscribeToState: store.subscribe,
      requestPermission: (name) => requestPermission(store, name),
    },
  };
}
