import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as avatarModule from '@/components/ui/avatar';

import { getPositionNorth, renderHomeOnWag } from './helpers';
import { flushUpdates } from '../support/environment';
import { buildConversation, buildDog, buildPage, buildPin, buildPost } from '../support/factories';

test('an uploaded fix re-renders no row of any list', async () => {
  // Every list row contains an avatar.
  const renderAvatar = jest.spyOn(avatarModule, 'Avatar');
  const responses = {
    'GET /feed': buildPage([buildPost()]),
    'GET /pack': buildPage([buildDog()]),
    'GET /map/pins': buildPage([buildPin()]),
    'GET /conversations': buildPage([buildConversation()]),
  };
  const { device, api } = await renderHomeOnWag({}, { responses });
  for (const route of ['/map', '/pack', '/messages', '/'] as const) {
    act(() => router.navigate(route));
    await flushUpdates();
  }
  expect(renderAvatar).toHaveBeenCalled();
  renderAvatar.mockClear();

  act(() => device.setPosition(getPositionNorth(100)));
  await flushUpdates();

  expect(api.getRequests('PUT /wag/location')).toHaveLength(1);
  expect(renderAvatar).not.toHaveBeenCalled();
});
