import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '../support/environment';
import { buildDog, buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

const rex = buildDog({ name: 'Rex' });
const responses = { 'GET /blocks': buildPage([rex]), 'DELETE /blocks/{id}': {} };

test('Unblock asks before it unblocks', async () => {
  const { api } = await renderApp('/blocked-dogs', { responses });

  await pressButton('Unblock Rex');

  expect(screen.getByRole('heading', { name: 'Unblock Rex?' })).toBeOnTheScreen();
  expect(api.getRequests('DELETE /blocks/{id}')).toHaveLength(0);
});

test('an unblocked dog leaves the list', async () => {
  const { api } = await renderApp('/blocked-dogs', { responses });
  await pressButton('Unblock Rex');
  api.setResponse('GET /blocks', buildPage());

  fireEvent.press(screen.getByLabelText('Unblock'));
  await flushUpdates();

  expect(api.getRequests(`DELETE /blocks/${rex.id}`)).toHaveLength(1);
  expect(screen.getByText('No blocked dogs')).toBeOnTheScreen();
});

test('a blocked dog can be reported', async () => {
  await renderApp('/blocked-dogs', { responses });

  await pressButton('Report Rex');

  expect(screen).toHavePathname('/feedback');
  expect(screen).toHaveSearchParams(expect.objectContaining({ dogId: rex.id, isBlocked: 'true' }));
});
