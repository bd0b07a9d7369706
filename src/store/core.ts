import type { QueryClient } from '@tanstack/react-query';

import { configureApiClient } from '@/lib/api-client';
import { watchConnectivity } from '@/lib/connectivity';
import { ERROR_MESSAGES, getErrorMessage } from '@/lib/error-messages';
import { createQueryClient } from '@/lib/query-client';
import { invalidateOnSocketEvents } from '@/lib/query-invalidation';
import { persistQueries } from '@/lib/query-persistence';
import type { Services } from '@/lib/services';
import { type AppSocket, createSocket } from '@/lib/socket';
import { type AccountStorage, createAccountStorage } from '@/store/account-storage';
import { createSession, type Session } from '@/store/session';
import { showToast } from '@/store/toast-store';

/** The part of the container that every feature's store is built on. */
export interface Core {
  services: Services;
  session: Session;
  accountStorage: AccountStorage;
  queryClient: QueryClient;
  socket: AppSocket;
}

export function createCore(services: Services): Core {
  const { apiUrl, secureStorage, photos, notifications } = services;
  const accountStorage = createAccountStorage(() => getToken() !== null);
  const queryClient = createQueryClient((error) => showToast({ message: getErrorMessage(error) }));
  const restoreQueries = persistQueries(queryClient, accountStorage);
  const socket = createSocket({ apiUrl, handleUnauthorized, handleSuspended });
  const session = createSession({ secureStorage, restoreAccountData, clearAccountData });

  function getToken(): string | null {
    return session.store.getState().token;
  }

  function handleUnauthorized(): void {
    void session.endSession();
    showToast({ message: ERROR_MESSAGES.invalid_token });
  }

  function handleSuspended(): void {
    session.setSuspended(true);
  }

  function restoreAccountData(): Promise<unknown> {
    return Promise.allSettled([accountStorage.restoreStores(), restoreQueries()]);
  }

  function clearAccountData(): Promise<unknown> {
    queryClient.clear();
    return Promise.allSettled([
      accountStorage.clearData(),
      photos.clearPhotos(),
      notifications.clearNotifications(),
    ]);
  }

  watchConnectivity();
  configureApiClient({ apiUrl, getToken, handleUnauthorized, handleSuspended });
  invalidateOnSocketEvents(queryClient, socket);
  session.runWhileSignedIn(socket.openConnection);

  return { services, session, accountStorage, queryClient, socket };
}
