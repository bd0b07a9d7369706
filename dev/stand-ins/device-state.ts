import type { StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/data/position';
import type { LocalNotification } from '@/lib/services';

export type PermissionName = 'foreground' | 'background' | 'notification' | 'camera';
type PermissionAnswer = 'granted' | 'denied';
type PermissionStatus = PermissionAnswer | 'undetermined';

export interface ScheduledNotification extends LocalNotification {
  id: string;
  /** The delivery time, in epoch milliseconds. */
  timestamp: number;
}

/** What a test may set. */
export interface DeviceSettings {
  position: Coordinates;
  isLocationEnabled: boolean;
  isApproximate: boolean;
  hasFix: boolean;
  pushToken: string | null;

  foregroundPermission: PermissionStatus;
  backgroundPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;

  // The owner's answers when the app requests a permission that is not granted yet.
  foregroundAnswer: PermissionAnswer;
  backgroundAnswer: PermissionAnswer;
  notificationAnswer: PermissionAnswer;
  cameraAnswer: PermissionAnswer;
}

/** The settings, and a record of what the app did with the device. */
export interface DeviceState extends DeviceSettings {
  watcherCount: number;
  isBackgroundTracking: boolean;
  permissionPrompts: PermissionName[];
  notifications: LocalNotification[];
  scheduledNotifications: ScheduledNotification[];
  shares: string[];
  settingsOpenCount: number;
}

export const DEFAULT_DEVICE_STATE: Omit<DeviceState, 'position'> = {
  isLocationEnabled: true,
  isApproximate: false,
  hasFix: true,
  pushToken: null,
  foregroundPermission: 'undetermined',
  backgroundPermission: 'undetermined',
  notificationPermission: 'granted',
  cameraPermission: 'undetermined',
  foregroundAnswer: 'granted',
  backgroundAnswer: 'granted',
  notificationAnswer: 'granted',
  cameraAnswer: 'granted',
  watcherCount: 0,
  isBackgroundTracking: false,
  permissionPrompts: [],
  notifications: [],
  scheduledNotifications: [],
  shares: [],
  settingsOpenCount: 0,
};

export type DeviceStore = StoreApi<DeviceState>;

/** Prompts unless the permission is granted already, and returns whether it is granted now. */
export function requestPermission(store: DeviceStore, name: PermissionName): boolean {
  const state = store.getState();
  if (state[`${name}Permission`] === 'granted') return true;

  const answer = state[`${name}Answer`];
  store.setState({
    [`${name}Permission`]: answer,
    permissionPrompts: [...state.permissionPrompts, name],
  });
  return answer === 'granted';
}
