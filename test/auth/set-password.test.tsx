import { fireEvent, screen } from '@testing-library/react-native';

import { HttpFailure } from '../fakes/api';
import { pressButton, renderApp } from '../support/render-app';

async function submitPasswords(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  await pressButton('Save password');
}

test('a change sends the current and the new password', async () => {
  const { api } = await renderApp('/password', { responses: { 'PUT /me/password': {} } });
  await submitPasswords({ 'Current password': 'old password', 'New password': 'new password' });
  expect(api.getRequests('PUT /me/password')[0].body).toEqual({
    current_password: 'old password',
    new_password: 'new password',
  });
});

test('a wrong current password is reported beside that field', async () => {
  await renderApp('/password', {
    responses: { 'PUT /me/password': new HttpFailure(403, 'wrong_password') },
  });
  await submitPasswords({ 'Current password': 'wrong', 'New password': 'new password' });
  expect(screen.getByHintText(/isn’t your current/)).toHaveAccessibleName('Current password');
});

test('an account without a password confirms by mail first', async () => {
  await renderApp('/password', {
    me: { has_password: false },
    responses: { 'POST /auth/magic': {} },
  });
  await pressButton('Email me a code');
  expect(screen).toHavePathname('/sign-in-code');
});

test('an expired mail sign-in falls back to the current password', async () => {
  await renderApp('/password?isVerified=true', {
    responses: { 'PUT /me/password': new HttpFailure(403, 'reauthentication_required') },
  });
  await submitPasswords({ 'New password': 'new password' });
  expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
});
