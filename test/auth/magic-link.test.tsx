import { fireEvent, screen } from '@testing-library/react-native';

import { type FakeResponses, HttpFailure } from '../fakes/api';
import { pressButton, renderApp } from '../support/render-app';

const LINK_ROUTE = '/sign-in-code?email=sam%2Bdog%40example.com&code=12345678';

function renderSignedOut(route: string, responses: FakeResponses = {}) {
  return renderApp(route, {
    isSignedIn: false,
    responses: {
      'POST /auth/magic': {},
      'POST /auth/magic/verify': { token: 'new', was_account_reset: false },
      ...responses,
    },
  });
}

async function requestMail(buttonName: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), ' sam@example.com ');
  await pressButton(buttonName);
}

async function submitCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('8-digit code'), code);
  await pressButton('Continue');
}

test('a magic link needs an email and no password', async () => {
  await renderSignedOut('/sign-in');
  await pressButton('Email me a magic link');
  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.queryByText('Enter your password.')).toBeNull();
});

test('a code pasted with a space signs in', async () => {
  await renderSignedOut('/sign-in');
  await requestMail('Email me a magic link');
  await submitCode('1234 5678');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('a mail failure says so and keeps the email', async () => {
  await renderSignedOut('/sign-in', {
    'POST /auth/magic': new HttpFailure(503, 'mail_unavailable'),
  });
  await requestMail('Email me a magic link');
  expect(screen.getByText(/couldn’t send the email/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(/sam@example.com/);
});

test('opening a link does not sign in by itself', async () => {
  const { api } = await renderSignedOut(LINK_ROUTE);
  expect(api.getRequests('POST /auth/magic/verify')).toEqual([]);
});

test('a link submits its address and code unchanged', async () => {
  const { api } = await renderSignedOut(LINK_ROUTE);
  await pressButton('Continue');
  expect(api.getRequests('POST /auth/magic/verify')[0].body).toEqual({
    email: 'sam+dog@example.com',
    code: '12345678',
  });
});

test('a link warns an owner who is already signed in', async () => {
  await renderApp(LINK_ROUTE);
  expect(screen.getByText(/signs this phone out first/)).toBeOnTheScreen();
});

test('a refused code is reported beside the code', async () => {
  await renderSignedOut(LINK_ROUTE, {
    'POST /auth/magic/verify': new HttpFailure(400, 'invalid_code'),
  });
  await pressButton('Continue');
  expect(screen.getByHintText(/wrong, used or expired/)).toHaveAccessibleName('8-digit code');
});

test('asking for a new code clears the old one', async () => {
  await renderSignedOut(LINK_ROUTE);
  await pressButton('Send a new code');
  expect(screen.getByLabelText('8-digit code')).toHaveDisplayValue('');
});

test('a forgotten password is replaced without the current one', async () => {
  await renderSignedOut('/sign-in');
  await requestMail('Forgot password?');
  await submitCode('12345678');
  await pressButton('Set a new password');
  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current password')).toBeNull();
});

test('a reset account shows the Pack for review', async () => {
  await renderSignedOut(LINK_ROUTE, {
    'POST /auth/magic/verify': { token: 'new', was_account_reset: true },
  });
  await pressButton('Continue');
  await pressButton('Review my Pack');
  expect(screen).toHavePathname('/pack');
});
