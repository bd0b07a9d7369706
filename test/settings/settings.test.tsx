import { fireEvent, screen, within } from '@testing-library/react-native';

import { HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { createDeferred, flushUpdates, setOnline } from '../support/environment';
import { buildDog, buildMe, buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

function getOption(groupName: string, optionName: string) {
  const group = within(screen.getByLabelText(groupName));
  return group.getByRole('radio', { name: new RegExp(`^${optionName}`) });
}

async function chooseOption(groupName: string, optionName: string) {
  fireEvent.press(getOption(groupName, optionName));
  await flushUpdates();
}

describe('visibility', () => {
  const GROUP = 'Location visibility';

  test('All nearby warns about strangers before anything is saved', async () => {
    const { api } = await renderApp('/settings');
    await chooseOption(GROUP, 'All nearby');
    expect(
      screen.getByText(/strangers within 10 km will see your exact position/),
    ).toBeOnTheScreen();
    expect(api.getRequests('PATCH /me')).toEqual([]);
  });

  test('confirming the warning saves All nearby', async () => {
    const { api } = await renderApp('/settings');
    await chooseOption(GROUP, 'All nearby');
    await pressButton('Share with all nearby');
    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { visibility: 'all' } }]);
  });

  test('Pack only is saved without a question', async () => {
    await renderApp('/settings', { me: { visibility: 'all' } });
    await chooseOption(GROUP, 'Pack only');
    expect(getOption(GROUP, 'Pack only')).toBeChecked();
  });

  test('Pack only is not checked until the server has stored it', async () => {
    const responses = { 'PATCH /me': createDeferred().promise };
    await renderApp('/settings', { me: { visibility: 'all' }, responses });
    await chooseOption(GROUP, 'Pack only');
    expect(getOption(GROUP, 'Pack only')).toBeBusy();
    expect(getOption(GROUP, 'All nearby')).toBeChecked();
  });

  test('a change made offline is refused with a reason', async () => {
    await renderApp('/settings', { me: { visibility: 'all' } });
    await setOnline(false);
    await chooseOption(GROUP, 'Pack only');
    expect(getOption(GROUP, 'All nearby')).toBeChecked();
    expect(screen.getByText(/couldn’t reach Wagalong/)).toBeOnTheScreen();
  });

  test('a stored change whose response was lost is shown', async () => {
    const responses = { 'PATCH /me': NETWORK_FAILURE };
    const { api } = await renderApp('/settings', { me: { visibility: 'all' }, responses });
    api.setResponse('GET /me', buildMe({ visibility: 'pack' }));
    await chooseOption(GROUP, 'Pack only');
    expect(getOption(GROUP, 'Pack only')).toBeChecked();
  });

  test('a change made on another phone is shown', async () => {
    const { api, socket } = await renderApp('/settings');
    api.setResponse('GET /me', buildMe({ visibility: 'all' }));
    await socket.emitToClient('wag:changed');
    await flushUpdates();
    expect(getOption(GROUP, 'All nearby')).toBeChecked();
  });
});

describe('alerts', () => {
  test.each([
    ['Alert me about', 'All nearby', { alert_scope: 'all' }],
    ['Alert me about', 'Off', { alert_scope: 'off' }],
    ['Alert radius', '10 km', { alert_radius_km: 10 }],
  ])('"%s: %s" is saved at once', async (groupName, optionName, expected) => {
    const { api } = await renderApp('/settings');
    await chooseOption(groupName, optionName);
    expect(api.getRequests('PATCH /me').map(({ body }) => body)).toEqual([expected]);
    expect(getOption(groupName, optionName)).toBeChecked();
  });

  test('a failed save restores the stored radius', async () => {
    const responses = { 'PATCH /me': new HttpFailure(503, 'service_unavailable') };
    await renderApp('/settings', { responses });
    await chooseOption('Alert radius', '10 km');
    expect(getOption('Alert radius', '5 km')).toBeChecked();
  });

  test('a second choice is sent only after the first, so that it cannot be overtaken', async () => {
    const response = createDeferred();
    const { api } = await renderApp('/settings', { responses: { 'PATCH /me': response.promise } });
    const listSentRadii = () =>
      api.getRequests('PATCH /me').map(({ body }) => body.alert_radius_km);
    await chooseOption('Alert radius', '10 km');
    await chooseOption('Alert radius', '3 km');
    expect(listSentRadii()).toEqual([10]);
    response.resolve(buildMe());
    await flushUpdates();
    expect(listSentRadii()).toEqual([10, 3]);
  });
});

test('an owner without a home area is offered one', async () => {
  await renderApp('/settings', { me: { home_area: null } });
  await pressButton(/^Set a home area/);
  expect(screen).toHavePathname('/home-area');
});

test.each([
  ['No one is blocked', buildPage()],
  ['2 blocked', buildPage([buildDog(), buildDog()])],
  ['2+ blocked', buildPage([buildDog(), buildDog()], 'next')],
])('the blocked list is summarised as "%s"', async (expected, page) => {
  await renderApp('/settings', { responses: { 'GET /blocks': page } });
  expect(screen.getByText(expected)).toBeVisible();
});

test('Blocked dogs opens the blocked list', async () => {
  await renderApp('/settings');
  await pressButton(/^Blocked dogs/);
  expect(screen).toHavePathname('/blocked-dogs');
});
