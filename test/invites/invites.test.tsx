import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ERROR_MESSAGES } from '@/lib/error-messages';

import { type FakeApi, HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import type { EnvironmentOptions } from '../support/environment';
import { buildDog, buildPackRequest, MY_DOG_ID } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const CODE = 'ABCD2345';
const INVITE_ROUTE = `/invite/${CODE}`;
const scout = buildDog({ name: 'Scout' });
const newOwner = { isSignedIn: false, me: { dog: null } };

type App = Awaited<ReturnType<typeof renderApp>>;

function renderWithInvite(route: string, options: EnvironmentOptions = {}) {
  return renderApp(route, {
    ...options,
    responses: {
      'POST /auth/signup': { token: 'new-token' },
      'GET /invites/inviter': { dog_id: scout.id, dog_name: scout.name },
      'POST /invites/redeem': buildPackRequest({ dog: scout }),
      ...options.responses,
    },
  });
}

async function signUp() {
  fireEvent.changeText(screen.getByLabelText('Email'), 'sam@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Create account');
}

async function createDog({ socket }: App) {
  await socket.acceptConnection();
  fireEvent.changeText(await screen.findByLabelText(/^Name/), 'Biscuit');
  fireEvent.press(screen.getByText('Small'));
  await pressButton('Save');
}

function getRedeemedCodes(api: FakeApi) {
  return api.getRequests('POST /invites/redeem').map(({ body }) => body.code);
}

describe('a new owner', () => {
  test('lands on sign-up, which names the inviter', async () => {
    await renderWithInvite(INVITE_ROUTE, newOwner);

    expect(screen).toHavePathname('/sign-up');
    expect(screen.getByText('Scout invited you')).toBeOnTheScreen();
  });

  test('sends the Pack request only once the dog exists', async () => {
    const app = await renderWithInvite(INVITE_ROUTE, newOwner);
    await signUp();
    expect(getRedeemedCodes(app.api)).toEqual([]);

    await createDog(app);

    expect(getRedeemedCodes(app.api)).toEqual([CODE]);
    expect(screen.getByText('We’ve sent Scout your Pack request.')).toBeOnTheScreen();
  });

  test('can type the code', async () => {
    const app = await renderWithInvite('/sign-up', newOwner);
    await pressButton('I have an invite code');
    fireEvent.changeText(screen.getByLabelText(/^Invite code/), 'abcd 2345');

    await signUp();
    await createDog(app);

    expect(getRedeemedCodes(app.api)).toEqual([CODE]);
  });

  test('keeps the invite across restarts before and after sign-up', async () => {
    const app = await renderWithInvite(INVITE_ROUTE, newOwner);

    await app.restartApp('/sign-up');
    await signUp();
    await app.restartApp('/');
    await createDog(app);

    expect(getRedeemedCodes(app.api)).toEqual([CODE]);
  });

  test('keeps the invite when a sign-in mail relaunches the app', async () => {
    const responses = { 'POST /auth/magic/verify': { token: 'new-token' } };
    const app = await renderWithInvite(INVITE_ROUTE, { ...newOwner, responses });

    await app.restartApp('/sign-in-code?email=sam%40example.com&code=12345678');
    await pressButton('Continue');
    await createDog(app);

    expect(getRedeemedCodes(app.api)).toEqual([CODE]);
  });

  test('can open the link between signing up and creating the dog', async () => {
    const app = await renderWithInvite(INVITE_ROUTE, { me: { dog: null } });

    await createDog(app);

    expect(getRedeemedCodes(app.api)).toEqual([CODE]);
  });

  test('can remove the invite', async () => {
    const app = await renderWithInvite(INVITE_ROUTE, newOwner);
    await pressButton('Remove invite');

    await signUp();
    await createDog(app);

    expect(getRedeemedCodes(app.api)).toEqual([]);
  });

  test.each([
    [404, 'invite_not_found'],
    [409, 'invite_used'],
    [409, 'invite_expired'],
  ] as const)('is told of %i %s and can still sign up', async (status, code) => {
    const responses = { 'GET /invites/inviter': new HttpFailure(status, code) };
    await renderWithInvite(INVITE_ROUTE, { ...newOwner, responses });
    expect(screen.getByText(`${ERROR_MESSAGES[code]} You can still sign up.`)).toBeOnTheScreen();

    await signUp();

    expect(screen).toHavePathname('/create-dog');
  });

  test.each([
    ['again after a network failure', NETWORK_FAILURE, 2],
    ['only once after a refusal', new HttpFailure(409, 'invite_used'), 1],
    ['only once after a success', buildPackRequest({ dog: scout }), 1],
  ])('redeems %s', async (_outcome, response, expectedCount) => {
    const responses = { 'POST /invites/redeem': response };
    const app = await renderWithInvite(INVITE_ROUTE, { me: { dog: null }, responses });
    await createDog(app);

    await app.restartApp('/');

    expect(getRedeemedCodes(app.api)).toHaveLength(expectedCount);
  });
});

describe('an owner who has a dog', () => {
  test('sends no request by opening the link', async () => {
    const { api } = await renderWithInvite(INVITE_ROUTE);

    await pressButton('Back');

    expect(screen).toHavePathname('/');
    expect(getRedeemedCodes(api)).toEqual([]);
  });

  test('sends the request with a tap and continues to Pack', async () => {
    const { api } = await renderWithInvite(INVITE_ROUTE);

    await pressButton('Send Pack request');

    expect(getRedeemedCodes(api)).toEqual([CODE]);
    expect(screen).toHavePathname('/pack');
  });

  test('returns to the open tabs when the link arrives while the app is running', async () => {
    await renderWithInvite('/search');
    act(() => router.navigate(INVITE_ROUTE));

    await pressButton('Send Pack request');

    expect(screen).toHavePathname('/pack');
    expect(router.canDismiss()).toBe(false);
  });

  test('is told that an invite has expired', async () => {
    const responses = { 'GET /invites/inviter': new HttpFailure(409, 'invite_expired') };

    await renderWithInvite(INVITE_ROUTE, { responses });

    expect(screen.getByText(ERROR_MESSAGES.invite_expired)).toBeOnTheScreen();
  });

  test('is told that an invite is their own', async () => {
    const responses = { 'GET /invites/inviter': { dog_id: MY_DOG_ID, dog_name: 'Biscuit' } };

    await renderWithInvite(INVITE_ROUTE, { responses });

    expect(screen.getByText('This is your own invite')).toBeOnTheScreen();
  });
});
