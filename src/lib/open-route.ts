import { type Href, router } from 'expo-router';

const TAB_PATHNAMES = ['/', '/map', '/pack', '/search', '/messages', '/more'];

export function getPathname(route: string): string {
  return route.split('?')[0];
}

export function openRoute(route: string): void {
  // From a screen above the tabs, `navigate` would mount a second tab navigator.
  const isCoveredTab = router.canDismiss() && TAB_PATHNAMES.includes(getPathname(route));
  if (isCoveredTab) router.dismissTo(route as Href);
  else router.navigate(route as Href);
}
