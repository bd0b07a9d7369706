import { createContext, use } from 'react';

import type { Container } from '@/container';

export const ContainerContext = createContext<Container | null>(null);

export function useContainer(): Container {
  const container = use(ContainerContext);
  if (container === null) throw new Error('useContainer requires a ContainerContext provider');
  return container;
}
