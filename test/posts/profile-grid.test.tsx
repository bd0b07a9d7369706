import { screen } from '@testing-library/react-native';

import { buildDog, buildPage, buildPost } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

function renderProfile(captions: string[]) {
  const dog = buildDog();
  const posts = captions.map((caption) => buildPost({ dog, caption }));
  return renderApp(`/dog/${dog.id}`, {
    responses: { 'GET /dogs/{id}': dog, 'GET /dogs/{id}/posts': buildPage(posts) },
  });
}

test('a profile without posts says so', async () => {
  await renderProfile([]);

  expect(screen.getByText('No play photos yet')).toBeOnTheScreen();
});

test('a tile opens its post, followed by the older ones', async () => {
  await renderProfile(['Day 3', 'Day 2', 'Day 1']);

  await pressButton('Open post: Day 2');

  const [first, second, ...others] = screen.getAllByText(/^Day/);
  expect(first).toHaveTextContent('Day 2');
  expect(second).toHaveTextContent('Day 1');
  expect(others).toHaveLength(0);
});
