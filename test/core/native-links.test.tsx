import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { type EnvironmentOptions, flushUpdates } from '../support/environment';
import { buildPage, buildPost } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const SIGN_IN_LINK = 'wagalong://sign-in-code?email=sam%2Bdog%40example.com&code=12345678';
const INVITE_LINK = 'wagalong://invite/ABCD2345';
const responses = { 'GET /invites/inviter': { dog_id: 'scout', dog_name: 'Scout' } };

const expoLinking = jest.requireMock('expo-linking');
const addUrlListener = jest.spyOn(expoLinking, 'addEventListener');

/** Without a route, expo-router asks expo-linking on iOS and React Native on Android. */
async function launchAppWithLink(url: string, options: EnvironmentOptions) {
  jest.spyOn(expoLinking, 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  await renderApp(null, options);
}

async function openLinkInRunningApp(url: string) {
  const [, listener] = addUrlListener.mock.lastCall;
  await act(() => listener({ url }));
  await flushUpdates();
}

test('a sign-in link that launches the app keeps the plus sign of its email', async () => {
  await launchAppWithLink(SIGN_IN_LINK, { isSignedIn: false });

  expect(screen.getByText('Continue as sam+dog@example.com')).toBeOnTheScreen();
});

test('a sign-in link that reaches the running app keeps the plus sign of its email', async () => {
  await renderApp('/sign-in', { isSignedIn: false });

  await openLinkInRunningApp(SIGN_IN_LINK);

  expect(screen.getByText('Continue as sam+dog@example.com')).toBeOnTheScreen();
});

test('a sign-in link fills in the code on the screen that waits for it', async () => {
  await renderApp('/sign-in-code?email=sam%2Bdog%40example.com', { isSignedIn: false });

  await openLinkInRunningApp(SIGN_IN_LINK);

  expect(screen.getByLabelText('8-digit code')).toHaveDisplayValue('12345678');
});

test('an invite link that launches a signed-out app leads to sign-up', async () => {
  await launchAppWithLink(INVITE_LINK, { isSignedIn: false, responses });

  expect(await screen.findByText('Scout invited you')).toBeOnTheScreen();
});

test('an invite link that reaches a signed-in app offers the Pack request', async () => {
  await renderApp('/', { responses });

  await openLinkInRunningApp(INVITE_LINK);

  expect(await screen.findByText('Scout wants to play!')).toBeOnTheScreen();
});

test('a link closes the modal of the screen that it covers', async () => {
  await renderApp('/', { responses: { ...responses, 'GET /feed': buildPage([buildPost()]) } });
  await pressButton('View Scout’s photo');

  await openLinkInRunningApp(INVITE_LINK);

  expect(screen.queryByLabelText('Close photo', { includeHiddenElements: true })).toBeNull();
});
