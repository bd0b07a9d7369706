import { fireEvent, screen } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../fakes/api';
import { createFakeServices } from '../fakes/services';
import { UPLOADED_PHOTO_URL } from '../support/environment';
import { buildDog } from '../support/factories';
import { pressButton, pressRadio, renderApp } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

const NEW_ACCOUNT = { dog: null, home_area: null };

async function pickBirthDate(date: string) {
  await pressButton(/^Birth date/);
  fireEvent.changeText(screen.getByLabelText('Date'), date);
}

test('a new profile is saved with every field and leads to Home', async () => {
  const { api } = await renderApp('/', { me: NEW_ACCOUNT });
  await pressButton('Gallery');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Zoë');
  fireEvent.changeText(screen.getByLabelText('Breed'), 'Beagle');
  await pickBirthDate('2021-03-14');
  pressRadio('Small');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Shy' }));
  fireEvent.changeText(screen.getByLabelText('Bio'), 'Loves puddles.');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(api.getRequests('PUT /me/dog')[0].body).toEqual({
    name: 'Zoë',
    breed: 'Beagle',
    birth_date: '2021-03-14',
    size: 'small',
    temperament: ['shy'],
    bio: 'Loves puddles.',
    photo_url: UPLOADED_PHOTO_URL,
  });
});

test('a new profile saves the chosen home area', async () => {
  const { api } = await renderApp('/', { me: NEW_ACCOUNT });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Zoë');
  await pressButton('Use my location');
  await pressButton('Save');
  expect(api.getRequests('PUT /me/home-area')).toMatchObject([
    { body: { lat: 51.54, lng: -0.04 } },
  ]);
});

test.each([
  ['   ', 'Enter your dog’s name.'],
  ['a'.repeat(31), 'Use at most 30 characters.'],
])('the name "%s" is rejected', async (name, expectedMessage) => {
  await renderApp('/edit-dog');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a birth date in the future is rejected', async () => {
  await renderApp('/edit-dog');
  await pickBirthDate('2999-01-01');
  await pressButton('Save');
  expect(screen.getByText('A birth date can’t be in the future.')).toBeOnTheScreen();
});

test('a failed save says why and keeps the input', async () => {
  await renderApp('/edit-dog', { responses: { 'PUT /me/dog': NETWORK_FAILURE } });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sir Biscuit');
  await pressButton('Save');
  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sir Biscuit');
});

test('a saved name is shown although the home area of the same edit failed', async () => {
  await renderApp('/edit-dog', { responses: { 'PUT /me/home-area': NETWORK_FAILURE } });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sir Biscuit');
  await pressButton('Use my location');
  await pressButton('Save');

  await pressButton('Back');
  await closeSheetWithButton('Discard');

  expect(screen.getByText('Sir Biscuit is napping')).toBeOnTheScreen();
});

test('an edit keeps the saved photo and home area, and leads to Home', async () => {
  const { api } = await renderApp('/edit-dog', {
    me: { dog: buildDog({ photo_url: '/media/1' }) },
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sir Biscuit');
  await pressButton('Save');
  expect(screen).toHavePathname('/');
  expect(api.getRequests('PUT /me/dog')[0].body).toMatchObject({ photo_url: '/media/1' });
  expect(api.getRequests('DELETE /me/home-area')).toEqual([]);
});

test('a picked photo is deleted from the phone after saving', async () => {
  const { services } = await renderApp('/edit-dog');
  await pressButton('Gallery');
  await pressButton('Save');
  expect(services.storedPhotoUris.size).toBe(0);
});

test('a double tap picks one photo', async () => {
  const { services } = await renderApp('/edit-dog');
  const pickPhoto = jest.spyOn(services.photos, 'pickPhoto');
  pickPhoto.mockReturnValue(new Promise(() => undefined));
  await pressButton('Gallery');
  await pressButton('Gallery');
  expect(pickPhoto).toHaveBeenCalledTimes(1);
});

test('a denied camera offers the system settings', async () => {
  const services = createFakeServices({ cameraAnswer: 'denied' });
  await renderApp('/edit-dog', { services });
  await pressButton('Camera');
  await pressButton('Open settings');
  expect(services.device.getState().settingsOpenCount).toBe(1);
});

test('going back with changes can be cancelled', async () => {
  await renderApp('/edit-dog');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sir Biscuit');
  await pressButton('Back');
  await closeSheetWithButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sir Biscuit');
});

test('going back with changes leaves after Discard', async () => {
  await renderApp('/edit-dog');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sir Biscuit');
  await pressButton('Back');
  await closeSheetWithButton('Discard');
  expect(screen).toHavePathname('/');
});
