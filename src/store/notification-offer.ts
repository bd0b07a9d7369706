import type { StoreApi } from 'zustand';

import type { Core } from '@/store/core';

export type NotificationOfferStore = StoreApi<{ isAnswered: boolean }>;

export function createNotificationOffer({ accountStorage }: Core): NotificationOfferStore {
  return accountStorage.createStore('notification-offer', { isAnswered: false });
}
