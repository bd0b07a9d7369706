import { screen } from '@testing-library/react-native';

import { buildOwnPost, deleteOwnPost, EMPTY_FEED_MESSAGE, renderHome } from './helpers';
import { HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { buildPage, buildPost } from '../support/factories';
import { pressButton, pressLink } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

test('the author opens their profile', async () => {
  const post = buildPost();
  await renderHome([post]);

  await pressLink(/Scout/);

  expect(screen).toHavePathname(`/dog/${post.dog_id}`);
});

test('a hashtag opens the posts that have it', async () => {
  const { api } = await renderHome([buildPost({ caption: 'Splash #Pond' })]);
  api.setResponse('GET /feed', ({ query }) =>
    buildPage([buildPost({ caption: `Tagged ${query.get('hashtag')}` })]),
  );

  await pressLink('#Pond');

  expect(screen).toHavePathname('/hashtag/pond');
  expect(screen.getByText('Tagged pond')).toBeOnTheScreen();
});

test('the photo opens in the viewer', async () => {
  await renderHome([buildPost()]);

  await pressButton('View Scout’s photo');

  expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
});

test('a long caption is collapsed until Read more is pressed', async () => {
  await renderHome([buildPost({ caption: 'Woof\n'.repeat(20) })]);
  expect(screen.getByText(/Woof/)).toHaveProp('numberOfLines', 3);

  await pressButton('Read more');

  expect(screen.getByText(/Woof/).props.numberOfLines).toBeUndefined();
});

test('an own post is deleted after a confirmation', async () => {
  await renderHome([buildOwnPost()]);

  await deleteOwnPost();

  expect(screen.getByText(EMPTY_FEED_MESSAGE)).toBeOnTheScreen();
});

test('a post that could not be deleted stays, with the reason', async () => {
  await renderHome([buildOwnPost({ caption: 'Muddy paws' })], {
    responses: { 'DELETE /posts/{id}': NETWORK_FAILURE },
  });

  await deleteOwnPost();

  expect(screen.getByText(/We couldn’t reach Wagalong/)).toBeOnTheScreen();
  expect(screen.getByText('Muddy paws')).toBeOnTheScreen();
});

test('deleting a post that is already gone succeeds', async () => {
  await renderHome([buildOwnPost()], {
    responses: { 'DELETE /posts/{id}': new HttpFailure(404, 'not_found') },
  });

  await deleteOwnPost();

  expect(screen.getByText('Post deleted.')).toBeOnTheScreen();
});

test('another dog’s post can be reported', async () => {
  const post = buildPost();
  await renderHome([post]);

  await pressButton('Options for Scout’s post');
  await closeSheetWithButton('Report post');

  expect(screen).toHavePathname('/feedback');
  expect(screen).toHaveSearchParams(expect.objectContaining({ subject: 'post', postId: post.id }));
});
