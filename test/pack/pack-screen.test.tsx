import { fireEvent, screen } from '@testing-library/react-native';

import { buildPackListItems } from '@/data/pack-list';

import { type FakeRequest, HttpFailure } from '../fakes/api';
import { setOnline } from '../support/environment';
import { buildDog, buildPage, buildPin } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const scout = buildDog({ name: 'Scout', is_wagging: true });
const bruno = buildDog({ name: 'Bruno', breed: 'Beagle' });
const responses = { 'GET /pack': buildPage([scout, bruno]) };

const PAGE_COUNT = 5;

function buildPackPage({ query }: FakeRequest) {
  const pageNumber = Number(query.get('cursor') ?? 1);
  return buildPage([buildDog()], pageNumber < PAGE_COUNT ? String(pageNumber + 1) : null);
}

test('Wagging members are listed first, under their own heading', () => {
  const labels = buildPackListItems([bruno, scout], true).map((item) =>
    item.type === 'heading' ? item.title : item.member.name,
  );

  expect(labels).toEqual(['Wagging now · 1', 'Scout', 'Napping · 1', 'Bruno']);
});

test('a Wagging member with a pin shows its distance', async () => {
  const pins = buildPage([buildPin({ dog: scout, distance_m: 600 })]);

  await renderApp('/pack', { responses: { ...responses, 'GET /map/pins': pins } });

  expect(screen.getByText('Wagging · 600 m away')).toBeOnTheScreen();
});

test('a member who switches to NAP moves without a refresh', async () => {
  const { api, socket } = await renderApp('/pack', { responses });
  api.setResponse('GET /pack', buildPage([bruno, { ...scout, is_wagging: false }]));

  await socket.emitToClient('wag:changed', {});

  expect(await screen.findByText('Napping · 2')).toBeOnTheScreen();
});

test('tapping a member opens its profile', async () => {
  await renderApp('/pack', { responses });

  await pressButton(/^Bruno/);

  expect(screen).toHavePathname(`/dog/${bruno.id}`);
});

test('the quick-message icon opens the chat', async () => {
  await renderApp('/pack', { responses });

  await pressButton('Message Bruno');

  expect(screen).toHavePathname(`/chat/${bruno.id}`);
});

test('a screen reader can block a member without swiping', async () => {
  await renderApp('/pack', { responses });

  fireEvent(screen.getByRole('button', { name: /^Bruno/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'block' },
  });

  expect(screen.getByRole('heading', { name: 'Block Bruno?' })).toBeOnTheScreen();
});

test.each([
  ['has members', responses['GET /pack']],
  ['is empty', buildPage()],
  ['fails to load', new HttpFailure(409, 'conflict')],
])('a Pack that %s leads to Flip Pup', async (_state, response) => {
  await renderApp('/pack', { responses: { 'GET /pack': response } });

  await pressButton('Play Flip Pup');

  expect(screen).toHavePathname('/flip-pup');
});

test('offline, no member is shown as Wagging', async () => {
  await renderApp('/pack', { responses });

  await setOnline(false);

  expect(screen.getByText('Scout')).toBeOnTheScreen();
  expect(screen.queryByText(/^Wagging/)).not.toBeOnTheScreen();
});

test('every page of members is available after an offline restart', async () => {
  const { restartApp } = await renderApp('/pack', {
    responses: { 'GET /pack': buildPackPage },
  });
  await setOnline(false);

  await restartApp();

  expect(screen.getByText(`Your Pack · ${PAGE_COUNT}`)).toBeOnTheScreen();
});

test('a member that is on two pages is listed once', async () => {
  await renderApp('/pack', {
    responses: {
      'GET /pack': ({ query }) =>
        query.has('cursor') ? buildPage([bruno, scout]) : buildPage([scout], 'second-page'),
    },
  });

  expect(screen.getByText('2 friends')).toBeOnTheScreen();
});
