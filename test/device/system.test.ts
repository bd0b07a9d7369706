import { Linking, Share } from 'react-native';

import { systemService } from '@/device/system';

test('a link is shared inside the message, because Android drops the url field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemService.shareText('Join us: https://example.com/invite');

  expect(share).toHaveBeenCalledWith({ message: 'Join us: https://example.com/invite' });
});

test('the system settings open at the page of the app', async () => {
  await systemService.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
