import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { DeviceMap } from '@/device/map/device-map';

jest.mock('react-native-maps', () => jest.requireActual('./fake-react-native-maps'));

const PARK = { lat: 51.5, lng: -0.04 };
const PARK_LAT_LNG = { latitude: 51.5, longitude: -0.04 };

const marker = {
  id: 'scout',
  position: PARK,
  accessibilityLabel: 'Scout',
  size: { width: 60, height: 80 },
  anchor: { x: 0.5, y: 1 },
  contentKey: 'unselected',
  renderContent: (onReady) => <Image testID="photo" onLoad={onReady} />,
};
const props = { initialCenter: PARK, initialLatitudeSpan: 0.02, markers: [marker] };

const getNativeMap = () => screen.UNSAFE_getByType(MapView);
const getNativeMarker = () => screen.UNSAFE_getByType(Marker);

test('a marker stops tracking view changes once its photo has loaded', () => {
  render(<DeviceMap {...props} />);
  expect(getNativeMarker().props.tracksViewChanges).toBe(true);

  fireEvent(screen.getByTestId('photo'), 'load');

  expect(getNativeMarker().props.tracksViewChanges).toBe(false);
});

test('a marker is redrawn for each content that becomes ready', () => {
  render(<DeviceMap {...props} />);
  fireEvent(screen.getByTestId('photo'), 'load');

  screen.rerender(<DeviceMap {...props} markers={[{ ...marker, contentKey: 'selected' }]} />);
  fireEvent(screen.getByTestId('photo'), 'load');

  expect(getNativeMarker().instance.redraw).toHaveBeenCalledTimes(2);
});

test('a marker whose zIndex changes is replaced and not moved', () => {
  render(<DeviceMap {...props} />);
  const unselectedMarker = getNativeMarker().instance;

  screen.rerender(<DeviceMap {...props} markers={[{ ...marker, zIndex: 3 }]} />);

  expect(getNativeMarker().instance).not.toBe(unselectedMarker);
});

test('the anchor of a marker becomes a centre offset for Apple Maps', () => {
  render(<DeviceMap {...props} />);

  expect(getNativeMarker().props.centerOffset).toEqual({ x: 0, y: -40 });
});

test('a tap on the map reports its position', () => {
  const onPress = jest.fn();
  render(<DeviceMap {...props} onPress={onPress} />);

  fireEvent.press(getNativeMap(), { nativeEvent: { coordinate: PARK_LAT_LNG } });

  expect(onPress).toHaveBeenCalledWith(PARK);
});

test('a marker tap that bubbles to the map is not reported as a map tap', () => {
  const onPress = jest.fn();
  render(<DeviceMap {...props} onPress={onPress} />);

  fireEvent.press(getNativeMap(), {
    nativeEvent: { action: 'marker-press', coordinate: PARK_LAT_LNG },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('a camera move waits until the map is ready', () => {
  const ref = createRef();
  render(<DeviceMap {...props} ref={ref} />);
  const { animateCamera } = getNativeMap().instance;

  act(() => ref.current.centerOn(PARK));
  expect(animateCamera).not.toHaveBeenCalled();
  fireEvent(getNativeMap(), 'mapReady');

  expect(animateCamera).toHaveBeenCalledWith({ center: PARK_LAT_LNG });
});

test('fitting one position shows its surroundings', () => {
  const ref = createRef();
  render(<DeviceMap {...props} ref={ref} />);
  fireEvent(getNativeMap(), 'mapReady');

  act(() => ref.current.fitPositions([PARK]));

  const [[south, north]] = getNativeMap().instance.fitToCoordinates.mock.lastCall;
  expect(south.latitude).toBeLessThan(PARK.lat);
  expect(north.latitude).toBeGreaterThan(PARK.lat);
});

test('fitting no positions makes no native call, which would throw on Android', () => {
  const ref = createRef();
  render(<DeviceMap {...props} ref={ref} />);
  fireEvent(getNativeMap(), 'mapReady');

  act(() => ref.current.fitPositions([]));

  expect(getNativeMap().instance.fitToCoordinates).not.toHaveBeenCalled();
});

test('the accuracy circle has its radius in metres', () => {
  render(<DeviceMap {...props} accuracyCircle={{ center: PARK, radiusM: 150 }} />);

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: PARK_LAT_LNG,
    radius: 150,
  });
});
