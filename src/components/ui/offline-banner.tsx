import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message: string }): ReactNode {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner tone="offline" message={message} />;
}
