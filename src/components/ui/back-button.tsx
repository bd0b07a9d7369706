import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/lib/navigation';

export function BackButton(): ReactNode {
  return <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />;
}
