import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

type ErrorStateProps = { message: string; title?: string; onRetry: () => void; busy?: boolean };

export function ErrorState({
  message,
  title = 'We couldn’t fetch that',
  onRetry,
  busy,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState title={title} text={message}>
      <Button label="Try again" icon="refresh" busy={busy} onPress={onRetry} />
    </EmptyState>
  );
}
