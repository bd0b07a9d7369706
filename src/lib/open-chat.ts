import { router } from 'expo-router';

export function openChat(dogId: string): void {
  router.navigate({ pathname: '/chat/[dogId]', params: { dogId } });
}
