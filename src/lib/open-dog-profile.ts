import { router } from 'expo-router';

export function openDogProfile(dogId: string): void {
  router.navigate({ pathname: '/dog/[id]', params: { id: dogId } });
}
