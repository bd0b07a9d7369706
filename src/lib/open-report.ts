import { router } from 'expo-router';

import type { ReportTarget } from '@/data/report';

export function openReport({ dog, subject, postId, isBlocked = false }: ReportTarget): void {
  router.push({
    pathname: '/feedback',
    params: { dogId: dog.id, dogName: dog.name, subject, postId, isBlocked: String(isBlocked) },
  });
}
