import { type Href, router } from 'expo-router';

import { buildReportParams, type ReportTarget } from '@/data/report';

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

export function openChat(dogId: string): void {
  router.navigate({ pathname: '/chat/[dogId]', params: { dogId } });
}

export function openDogProfile(dogId: string): void {
  router.navigate({ pathname: '/dog/[id]', params: { id: dogId } });
}

export function openReport(target: ReportTarget): void {
  router.push({ pathname: '/feedback', params: buildReportParams(target) });
}

export function openFlipPup(): void {
  router.navigate('/flip-pup');
}

export function openHomeArea(): void {
  router.navigate('/home-area');
}

/** Goes back, or to Home when a link or a notification opened the screen without history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
