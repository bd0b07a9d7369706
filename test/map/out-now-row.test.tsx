import { screen } from '@testing-library/react-native';

import { renderMap } from './helpers';
import { setOnline } from '../support/environment';
import { pressButton } from '../support/render-app';

test('a dog in Out now opens the Map on that dog', async () => {
  await renderMap({ route: '/' });
  await pressButton('Show Scout on the map');
  expect(screen).toHavePathnameWithParams('/map?dogId=scout');
});

test('Home has no Out now row while the Map is empty', async () => {
  await renderMap({ route: '/', pins: [] });
  expect(screen.queryByText('Out now')).toBeNull();
});

test('going offline hides Out now', async () => {
  await renderMap({ route: '/' });
  await setOnline(false);
  expect(screen.queryByText('Out now')).toBeNull();
});
