import { screen } from '@testing-library/react-native';

import type { DogProfile } from '@/api/types.gen';
import { ERROR_MESSAGES } from '@/lib/error-messages';

import { HttpFailure } from '../fakes/api';
import { createDeferred, setOnline } from '../support/environment';
import { buildDog, MY_DOG_ID } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

const luna = buildDog({ name: 'Luna', breed: 'Siberian Husky', size: 'large' });

function renderProfile(overrides: Partial<DogProfile> = {}) {
  return renderApp(`/dog/${luna.id}`, {
    responses: { 'GET /dogs/{id}': { ...luna, ...overrides }, 'PUT /blocks/{id}': {} },
  });
}

async function chooseMenuAction(label: string) {
  await pressButton('More options');
  await closeSheetWithButton(label);
}

test('a profile shows the details of its dog', async () => {
  await renderProfile({ bio: 'Will sing for snacks.', temperament: ['loves_fetch'] });

  for (const text of ['Siberian Husky · Large', 'Will sing for snacks.', 'Loves fetch']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a dog without a breed is described by its size', async () => {
  await renderProfile({ breed: null });

  expect(screen.getByText('Large dog')).toBeOnTheScreen();
});

test('"Wagging now" is shown only while online', async () => {
  await renderProfile({ is_wagging: true });
  expect(screen.getByText('Wagging now')).toBeOnTheScreen();

  await setOnline(false);

  expect(screen.queryByText('Wagging now')).not.toBeOnTheScreen();
});

test('Invite to Pack turns into Requested without waiting', async () => {
  const { api } = await renderProfile();
  api.setResponse('POST /pack-requests', createDeferred().promise);

  await pressButton('Invite to Pack');

  expect(screen.getByText('Requested')).toBeOnTheScreen();
});

test('a dog outside the Pack can be messaged', async () => {
  await renderProfile();

  await pressButton('Message');

  expect(screen).toHavePathname(`/chat/${luna.id}`);
});

test('a received request can be accepted', async () => {
  const { api } = await renderProfile({ relation: 'request_received', request_id: 'request' });

  await pressButton('Accept Luna');

  expect(api.getRequests('POST /pack-requests/request/accept')).toHaveLength(1);
});

test('a sent request can be cancelled', async () => {
  const { api } = await renderProfile({ relation: 'request_sent', request_id: 'request' });

  await chooseMenuAction('Cancel request');

  expect(api.getRequests('POST /pack-requests/request/cancel')).toHaveLength(1);
});

test('a member is removed only after a confirmation', async () => {
  const { api } = await renderProfile({ relation: 'member' });
  await chooseMenuAction('Remove from Pack');
  expect(api.getRequests('DELETE /pack/{id}')).toHaveLength(0);

  await pressButton('Remove');

  expect(api.getRequests(`DELETE /pack/${luna.id}`)).toHaveLength(1);
});

test('Report opens Feedback about the dog', async () => {
  await renderProfile();

  await chooseMenuAction('Report');

  expect(screen).toHavePathname('/feedback');
  expect(screen).toHaveSearchParams(expect.objectContaining({ dogId: luna.id }));
});

test('a block closes the profile', async () => {
  const { api } = await renderProfile();
  await chooseMenuAction('Block');

  await closeSheetWithButton('Block');

  expect(api.getRequests(`PUT /blocks/${luna.id}`)).toHaveLength(1);
  expect(screen).toHavePathname('/');
});

test('a block is followed by an offer to report', async () => {
  await renderProfile();
  await chooseMenuAction('Block');
  await closeSheetWithButton('Block');

  await pressButton('Report');

  expect(screen).toHavePathname('/feedback');
});

test('a failed block says so and keeps the confirmation open', async () => {
  await renderProfile();
  await chooseMenuAction('Block');
  await setOnline(false);

  await pressButton('Block');

  expect(screen.getByText(ERROR_MESSAGES.unreachable)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block' })).toBeEnabled();
});

test('an open profile disappears when its dog becomes hidden', async () => {
  const { api, socket } = await renderProfile();
  api.setResponse('GET /dogs/{id}', new HttpFailure(404, 'dog_not_found'));

  await socket.emitToClient('pack:changed', {});

  expect(await screen.findByText('This pup isn’t around')).toBeOnTheScreen();
  expect(screen.queryByText('Luna')).not.toBeOnTheScreen();
});

test('one’s own profile has Edit in place of the menu', async () => {
  await renderProfile({ relation: 'self' });
  expect(screen.queryByRole('button', { name: 'More options' })).not.toBeOnTheScreen();

  await pressButton('Edit profile');

  expect(screen).toHavePathname('/edit-dog');
});

test('one’s own profile opens offline', async () => {
  const { restartApp } = await renderApp('/pack');
  await setOnline(false);

  await restartApp(`/dog/${MY_DOG_ID}`);

  expect(screen.getByRole('heading', { name: 'Biscuit' })).toBeOnTheScreen();
});
