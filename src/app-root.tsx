import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Container } from '@/container';
import { ContainerContext } from '@/hooks/use-container';

const routes = require.context('./app', true, /\.tsx$/);

export function AppRoot({ container }: { container: Container }): ReactNode {
  return (
    <ContainerContext value={container}>
      <ExpoRoot context={routes} />
    </ContainerContext>
  );
}
