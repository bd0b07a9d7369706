import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { PostView } from '@/api/types.gen';

import type { FakeRequest } from '../fakes/api';
import { type EnvironmentOptions, flushUpdates } from '../support/environment';
import { buildDog, buildPage, buildPost, MY_DOG_ID } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

export const EMPTY_FEED_MESSAGE = 'No posts yet – play Flip Pup to find friends.';

export function buildOwnPost(overrides: Partial<PostView> = {}) {
  return buildPost({ dog: buildDog({ id: MY_DOG_ID, name: 'Biscuit' }), ...overrides });
}

/** Opens Home on a feed that reflects publishing and deleting. `storePost` handles `POST /posts`. */
export async function renderHome(initialPosts: PostView[] = [], options: EnvironmentOptions = {}) {
  let posts = initialPosts;

  function storePost({ body }: FakeRequest) {
    const post = buildOwnPost(body);
    posts = [post, ...posts];
    return post;
  }

  function removePost({ path }: FakeRequest) {
    posts = posts.filter(({ id }) => path !== `/posts/${id}`);
  }

  const responses = {
    'GET /feed': () => buildPage(posts),
    'POST /posts': storePost,
    'DELETE /posts/{id}': removePost,
    ...options.responses,
  };
  return { ...(await renderApp('/', { ...options, responses })), storePost };
}

export function typeCaption(text: string) {
  fireEvent.changeText(screen.getByLabelText('Caption'), text);
}

export async function fillNewPost(text = 'Muddy paws') {
  await pressButton('New post');
  await pressButton('Gallery');
  typeCaption(text);
}

export async function publishPost(text?: string) {
  await fillNewPost(text);
  await pressButton('Publish');
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();
}

export async function deleteOwnPost() {
  await pressButton('Options for Biscuit’s post');
  await closeSheetWithButton('Delete post');
  await pressButton('Delete');
}
