import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinates, LocationFix } from '@/data/position';

export type Unsubscribe = () => void;

export interface LocationPermission {
  foreground: 'granted' | 'denied' | 'undetermined';
  isBackgroundGranted: boolean;
  isApproximate: boolean;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Whether location is switched on for the whole device. */
  isEnabled(): Promise<boolean>;
  /** Resolves to null when no recent fix arrives within the service's timeout. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Reports fixes while the app is in the foreground. The watcher has ended after `onError`. */
  watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): Promise<Unsubscribe>;
  /** Idempotent. The entry point passes background fixes to the container. */
  startBackgroundUpdates(): Promise<void>;
  /** Idempotent. */
  stopBackgroundUpdates(): Promise<void>;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The app route that a tap opens. */
  route?: string | null;
}

export interface NotificationService {
  isPermissionGranted(): Promise<boolean>;
  /** Prompts only when the system still allows a prompt. */
  requestPermission(): Promise<boolean>;
  /** Resolves to null when the device provides no token. */
  getPushToken(): Promise<string | null>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification(id: string, notification: LocalNotification, date: Date): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes every delivered and scheduled notification. */
  clearNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(onTap: (route: string) => void): Unsubscribe;
}

export interface SecureStorage {
  /** Rejects when the keychain is unreadable, which differs from a missing value. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PhotoSource = 'camera' | 'gallery';

/** A JPEG of at most 1600 px on its longer side, stored where it survives a restart. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickResult =
  { status: 'picked'; photo: LocalPhoto } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoService {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** The current URI of a photo whose `uri` was saved earlier; an app update can move the file. */
  resolvePhotoUri(uri: string): string;
  /** Builds the multipart body of `POST /media`. */
  createUploadForm(photo: LocalPhoto): Promise<FormData>;
  deletePhoto(photo: LocalPhoto): Promise<void>;
  /** Deletes every local photo and clears the image caches. */
  clearPhotos(): Promise<void>;
}

export interface SystemService {
  shareText(message: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  /** Android draws a marker into a bitmap, so its content has a fixed size. */
  size: { width: number; height: number };
  /** The point of the content that lies on `position`, in fractions of `size`. */
  anchor: { x: number; y: number };
  zIndex?: number;
  /** Changes whenever the content looks different, which makes Android redraw the bitmap. */
  contentKey: string;
  /** The content calls `onReady` once it is completely drawn, its photo included. */
  renderContent(onReady: () => void): ReactNode;
  onPress?(): void;
}

export interface MapHandle {
  centerOn(position: Coordinates): void;
  fitPositions(positions: Coordinates[]): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCenter: Coordinates;
  initialLatitudeSpan: number;
  markers: MapMarker[];
  accuracyCircle?: { center: Coordinates; radiusM: number };
  /** Corners of a polygon to highlight. */
  highlightedArea?: Coordinates[];
  /** The heights that overlays cover. */
  padding?: { top: number; bottom: number };
  /** A tap on the map itself, not on a marker. */
  onPress?(position: Coordinates): void;
}

/** Open while mounted. Dates are local calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string | null;
  maximumDate: string;
  onChange(value: string): void;
  onClose(): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  apiUrl: string;
  location: LocationService;
  notifications: NotificationService;
  secureStorage: SecureStorage;
  photos: PhotoService;
  system: SystemService;
  /** Null when the device cannot show a map: an Android build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
}
