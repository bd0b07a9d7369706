import { fireEvent, screen } from '@testing-library/react-native';

import { type FakeResponses, HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { renderApp } from '../support/render-app';

function renderSignedOut(route: string, responses: FakeResponses = {}) {
  return renderApp(route, { isSignedIn: false, responses });
}

function submitCredentials(
  buttonName: string,
  email = 'sam@example.com',
  password = 'long enough',
) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

test('signing in trims the email and leads to Home', async () => {
  const { api } = await renderSignedOut('/sign-in', { 'POST /auth/login': { token: 'new' } });
  submitCredentials('Sign in', ' sam@example.com ', ' spaces count ');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/login')[0].body).toEqual({
    email: 'sam@example.com',
    password: ' spaces count ',
  });
});

test('empty fields each show their error', async () => {
  await renderSignedOut('/sign-in');
  submitCredentials('Sign in', '', '');
  expect(await screen.findByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('a wrong password is reported beside the password', async () => {
  await renderSignedOut('/sign-in', {
    'POST /auth/login': new HttpFailure(400, 'invalid_credentials'),
  });
  submitCredentials('Sign in');
  expect(await screen.findByHintText(/don’t match/)).toHaveAccessibleName('Password');
});

test('after an unreachable server, the same input signs in on the next press', async () => {
  const { api } = await renderSignedOut('/sign-in', { 'POST /auth/login': NETWORK_FAILURE });
  submitCredentials('Sign in');
  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();

  api.setResponse('POST /auth/login', { token: 'new' });
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('signing up leads to Create Dog Profile', async () => {
  await renderApp('/sign-up', {
    isSignedIn: false,
    me: { dog: null },
    responses: { 'POST /auth/signup': { token: 'new' } },
  });
  submitCredentials('Create account');
  expect(await screen.findByText('Who’s your pup?')).toBeOnTheScreen();
});

test('a short new password is rejected without a request', async () => {
  const { api } = await renderSignedOut('/sign-up');
  submitCredentials('Create account', 'sam@example.com', 'seven77');
  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/signup')).toEqual([]);
});

test('a taken email is reported beside the email', async () => {
  await renderSignedOut('/sign-up', { 'POST /auth/signup': new HttpFailure(409, 'email_taken') });
  submitCredentials('Create account');
  expect(await screen.findByHintText(/already an account/)).toHaveAccessibleName('Email');
});

test('a 422 is reported beside the field that it names', async () => {
  await renderSignedOut('/sign-up', {
    'POST /auth/signup': new HttpFailure(422, 'invalid_input', { fields: ['email'] }),
  });
  submitCredentials('Create account');
  expect(await screen.findByHintText(/doesn’t look right/)).toHaveAccessibleName('Email');
});
