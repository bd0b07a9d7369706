import { renderHook } from '@testing-library/react-native';

import { createContainer } from '@/container';
import { ContainerContext } from '@/hooks/use-container';
import { useImageSource } from '@/hooks/use-image-source';

import { FAKE_API_URL } from '../fakes/services';
import { createEnvironment, replaceRunningCore, SESSION_TOKEN } from '../support/environment';

async function renderImageSource(url: string) {
  const container = createContainer((await createEnvironment()).services);
  replaceRunningCore(container);
  await container.session.restoreSession();
  return renderHook(() => useImageSource(url, 'small'), {
    wrapper: ({ children }) => <ContainerContext value={container}>{children}</ContainerContext>,
  }).result.current;
}

test('a photo of the API is requested with the session token', async () => {
  expect(await renderImageSource('/media/1')).toEqual({
    uri: `${FAKE_API_URL}/media/1?size=small`,
    headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
  });
});

test.each(['file:///photos/1.jpg', 'https://example.com/1.jpg'])(
  '%s gets no token',
  async (uri) => {
    expect(await renderImageSource(uri)).toEqual({ uri });
  },
);
