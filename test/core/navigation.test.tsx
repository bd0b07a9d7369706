import { screen, waitFor } from '@testing-library/react-native';

import { HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { createFakeServices } from '../fakes/services';
import { advanceTime, setOnline } from '../support/environment';
import { buildMe } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const SUSPENSION = new HttpFailure(403, 'account_suspended');

test('a signed-in owner starts on Home', async () => {
  await renderApp('/');
  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('a signed-out visitor is sent to Sign-in', async () => {
  await renderApp('/pack', { isSignedIn: false });
  expect(screen).toHavePathname('/sign-in');
});

test('an account without a dog is sent to Create Dog Profile', async () => {
  await renderApp('/', { me: { dog: null } });
  expect(screen).toHavePathname('/create-dog');
});

test('a 401 returns to Sign-in and says why', async () => {
  await renderApp('/', { responses: { 'GET /me': new HttpFailure(401, 'invalid_token') } });
  expect(screen).toHavePathname('/sign-in');
  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
});

test('a suspended account sees the suspended screen', async () => {
  await renderApp('/', { responses: { 'GET /me': SUSPENSION } });
  expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
});

test('a restored account returns to Home after checking again', async () => {
  const { api } = await renderApp('/', { responses: { 'GET /me': SUSPENSION } });
  api.setResponse('GET /me', buildMe());
  await pressButton('Check again');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('an account that fails to load can be retried', async () => {
  const { api } = await renderApp('/', { responses: { 'GET /me': NETWORK_FAILURE } });
  await advanceTime(10_000);
  api.setResponse('GET /me', buildMe());
  await pressButton('Try again');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('the app says that it is offline when it has no saved account', async () => {
  await renderApp('/', { isOnline: false });
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('the app opens offline after a restart', async () => {
  const { restartApp } = await renderApp('/');
  await setOnline(false);
  await restartApp();
  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('an unreadable keychain offers a retry and keeps the session', async () => {
  const services = createFakeServices();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  await renderApp('/', { services });
  await pressButton('Try again');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('a render error shows a friendly screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const MapView = () => {
    throw new Error('render failure');
  };
  await renderApp('/home-area', { services: { ...createFakeServices(), MapView } });
  expect(screen.getByText('We dropped the ball')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test.each([
  { isSignedIn: true, expectedPathname: '/' },
  { isSignedIn: false, expectedPathname: '/sign-in' },
])('an unknown link leads back to $expectedPathname', async ({ isSignedIn, expectedPathname }) => {
  await renderApp('/no-such-route', { isSignedIn });
  await pressButton('Back to Wagalong');
  await waitFor(() => expect(screen).toHavePathname(expectedPathname));
});
