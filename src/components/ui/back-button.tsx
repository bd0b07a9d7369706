import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';

/** Goes back, or to Home when a link or a notification opened the screen without history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function BackButton(): ReactNode {
  return <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />;
}
