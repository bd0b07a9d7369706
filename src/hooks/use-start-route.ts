import { useMeQuery } from '@/hooks/use-me';
import { useSessionStatus } from '@/hooks/use-session';

/** The first screen that the session allows. Navigating to a route that it forbids does nothing. */
export function useStartRoute(): '/' | '/create-dog' | '/sign-in' | '/suspended' {
  const status = useSessionStatus();
  const { data: me } = useMeQuery();

  if (status === 'suspended') return '/suspended';
  if (status !== 'signed-in') return '/sign-in';
  return me?.dog === null ? '/create-dog' : '/';
}
