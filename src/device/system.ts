import { Linking, Share } from 'react-native';

import type { SystemService } from '@/lib/services';

export const systemService: SystemService = {
  async shareText(message) {
    await Share.share({ message });
  },
  openSettings: () => Linking.openSettings(),
};
