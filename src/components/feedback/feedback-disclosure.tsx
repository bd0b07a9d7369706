import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { APP_VERSION } from '@/lib/app-version';

export function FeedbackDisclosure(): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {`We add your app version (${APP_VERSION}) and phone type.\nYour location is never included.`}
    </AppText>
  );
}
