import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderMap } from './helpers';
import { flushUpdates } from '../support/environment';
import { pressButton } from '../support/render-app';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

test('the back button closes the card and stays on the Map', async () => {
  await renderMap({ route: '/map?dogId=scout' });
  await pressBackButton();
  expect(screen).toHavePathname('/map');
  expect(screen.queryByLabelText('Scout on the map')).toBeNull();
});

test('the back button returns from the list to the map', async () => {
  await renderMap();
  await pressButton('Show as a list');
  await pressBackButton();
  expect(screen.getByTestId('map')).toBeVisible();
});
