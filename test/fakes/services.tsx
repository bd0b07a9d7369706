import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type {
  DatePickerProps,
  LocalPhoto,
  MapHandle,
  MapViewProps,
  PhotoService,
  SecureStorage,
  Services,
} from '@/lib/services';

import type { DeviceState } from '../../dev/stand-ins/device-state';
import { MarkerView } from '../../dev/stand-ins/map/marker-view';
import { createSimulatedDevice, type DeviceControls } from '../../dev/stand-ins/simulated-device';

export const FAKE_API_URL = 'https://api.wagalong.test';
export const FAKE_POSITION = { lat: 51.5362, lng: -0.0389 };

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

function createFakePhotos(device: DeviceControls, storedPhotoUris: Set<string>): PhotoService {
  let pickCount = 0;
  return {
    async pickPhoto(source) {
      if (source === 'camera' && !device.requestPermission('camera')) return { status: 'denied' };
      pickCount += 1;
      const photo: LocalPhoto = {
        uri: `file:///photos/${pickCount}.jpg`,
        width: 1600,
        height: 1200,
      };
      storedPhotoUris.add(photo.uri);
      return { status: 'picked', photo };
    },
    resolvePhotoUri: (uri) => uri,
    async createUploadForm(photo) {
      const form = new FormData();
      form.append('file', photo.uri);
      return form;
    },
    async deletePhoto(photo) {
      storedPhotoUris.delete(photo.uri);
    },
    clearPhotos: async () => storedPhotoUris.clear(),
  };
}

/** Pick a date with `fireEvent.changeText(screen.getByLabelText('Date'), '2024-03-14')`. */
function FakeDatePicker({ value, onChange, onClose }: DatePickerProps) {
  function pickDate(date: string) {
    onChange(date);
    onClose();
  }
  return <TextInput aria-label="Date" value={value ?? ''} onChangeText={pickDate} />;
}

/** Tap the map with `fireEvent.press(screen.getByTestId('map'), position)`. */
function FakeMapView({ ref, handle, ...props }: MapViewProps & { handle: MapHandle }) {
  useImperativeHandle(ref, () => handle);
  return (
    <View testID="map" {...props}>
      {props.markers.map((marker) => (
        <MarkerView key={marker.id} marker={marker} />
      ))}
    </View>
  );
}

/**
 * In-memory `Services`, with three more members for the test: `device` controls the simulated
 * phone, `mapHandle` records camera moves, and `storedPhotoUris` lists the undeleted photos.
 */
export function createFakeServices(initialState: Partial<DeviceState> = {}) {
  const { services: simulatedServices, device } = createSimulatedDevice({
    position: FAKE_POSITION,
    ...initialState,
  });
  const mapHandle = { centerOn: jest.fn(), fitPositions: jest.fn() };
  const storedPhotoUris = new Set<string>();

  const services: Services = {
    ...simulatedServices,
    apiUrl: FAKE_API_URL,
    secureStorage: createFakeSecureStorage(),
    photos: createFakePhotos(device, storedPhotoUris),
    MapView: (props) => <FakeMapView {...props} handle={mapHandle} />,
    DatePicker: FakeDatePicker,
  };
  return { ...services, device, mapHandle, storedPhotoUris };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
