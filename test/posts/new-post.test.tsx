import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillNewPost, publishPost, renderHome, typeCaption } from './helpers';
import { createFakeServices } from '../fakes/services';
import { flushUpdates, UPLOADED_PHOTO_URL } from '../support/environment';
import { pressButton } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

test('Publish sends the photo and the caption with the suggested hashtag', async () => {
  const { api } = await renderHome();

  await publishPost('Fun day');

  expect(api.getRequests('POST /posts')).toMatchObject([
    { body: { image_url: UPLOADED_PHOTO_URL, caption: 'Fun day #so_pupular' } },
  ]);
});

test('the suggested hashtag can be removed', async () => {
  const { api } = await renderHome();
  await fillNewPost('Fun day');

  fireEvent.press(screen.getByRole('checkbox', { name: '#so_pupular' }));
  await pressButton('Publish');

  expect(api.getRequests('POST /posts')).toMatchObject([{ body: { caption: 'Fun day' } }]);
});

test('a double tap on Publish sends one post', async () => {
  const { api } = await renderHome();
  await fillNewPost();
  const publishButton = screen.getByRole('button', { name: 'Publish' });

  act(() => {
    fireEvent.press(publishButton);
    fireEvent.press(publishButton);
  });
  await flushUpdates();

  expect(api.getRequests('POST /posts')).toHaveLength(1);
});

test('Publish asks for a missing photo', async () => {
  await renderHome();
  await pressButton('New post');

  await pressButton('Publish');

  expect(screen.getByRole('alert')).toHaveTextContent('Take or choose a photo first.');
});

test('the counter counts the code points of the trimmed caption', async () => {
  await renderHome();
  await pressButton('New post');

  typeCaption(' 🐶🎾 ');

  expect(screen.getByText('2 / 500')).toBeOnTheScreen();
});

test('a caption over the limit is kept and not published', async () => {
  await renderHome();
  const caption = 'a'.repeat(501);

  await publishPost(caption);

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 500 characters.');
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue(caption);
});

test('a denied camera permission links to the system settings', async () => {
  const services = createFakeServices({ cameraAnswer: 'denied' });
  const openSettings = jest.spyOn(services.system, 'openSettings');
  await renderHome([], { services });
  await pressButton('New post');

  await pressButton('Camera');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('replacing the photo deletes the first file', async () => {
  const { services } = await renderHome();
  await fillNewPost();

  await pressButton('Gallery');

  expect([...services.storedPhotoUris]).toEqual(['file:///photos/2.jpg']);
});

test('an untouched form closes without a question', async () => {
  await renderHome();
  await pressButton('New post');

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

test('Keep editing keeps the draft', async () => {
  await renderHome();
  await fillNewPost('Fun day');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Fun day');
});

test('Discard leaves the form and deletes its photo', async () => {
  const { services } = await renderHome();
  await fillNewPost();

  await pressButton('Back');
  await closeSheetWithButton('Discard');

  expect(screen).toHavePathname('/');
  expect(services.storedPhotoUris.size).toBe(0);
});
