import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView from 'react-native-maps';

import { DeviceMap } from '@/device/map/device-map';

jest.mock('react-native-maps', () => jest.requireActual('./fake-react-native-maps'));

const PARK = { lat: 51.5, lng: -0.04 };
const PANNED_REGION = { latitude: 52, longitude: 1, latitudeDelta: 0.2, longitudeDelta: 0.1 };

const getNativeMap = () => screen.UNSAFE_getByType(MapView);
const reportMapReady = () => fireEvent(getNativeMap(), 'mapReady');

function renderMapCenteredOnPark() {
  const ref = createRef();
  render(<DeviceMap ref={ref} initialCenter={PARK} initialLatitudeSpan={0.02} markers={[]} />);
  reportMapReady();
  act(() => ref.current.centerOn(PARK));
}

function panMap() {
  fireEvent(getNativeMap(), 'regionChangeComplete', PANNED_REGION, { isGesture: true });
}

/** The restored map reports that it is ready, and then its replacement does. */
function returnToScreen() {
  reportMapReady();
  reportMapReady();
}

test('a map that Android restores with its old markers is replaced', () => {
  renderMapCenteredOnPark();
  const restoredMap = getNativeMap().instance;

  returnToScreen();

  expect(getNativeMap().instance).not.toBe(restoredMap);
});

test('the replacement repeats the last camera move', () => {
  renderMapCenteredOnPark();

  returnToScreen();

  expect(getNativeMap().instance.animateCamera).toHaveBeenCalledTimes(1);
});

test('the replacement stays at the region that the owner has panned to', () => {
  renderMapCenteredOnPark();
  panMap();

  returnToScreen();

  expect(getNativeMap().props.initialRegion).toEqual(PANNED_REGION);
  expect(getNativeMap().instance.animateCamera).not.toHaveBeenCalled();
});
