import { signOut } from '@/api/sdk.gen';
import { parseError } from '@/lib/api-error';
import type { TokenStorage } from '@/lib/token-storage';

const RETRY_DELAY_MS = 30_000;

async function revokeToken(token: string): Promise<void> {
  try {
    await signOut({ auth: token });
  } catch (error) {
    const isAlreadyRevoked = parseError(error).status === 401;
    if (!isAlreadyRevoked) throw error;
  }
}

/** Returns a function that delivers the stored logouts, and keeps retrying until none is left. */
export function createLogoutSender(tokenStorage: TokenStorage): () => Promise<void> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return async function sendPendingLogouts(): Promise<void> {
    try {
      for (const token of await tokenStorage.readLogoutTokens()) {
        await revokeToken(token);
        await tokenStorage.removeLogoutToken(token);
      }
    } catch {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(sendPendingLogouts, RETRY_DELAY_MS);
    }
  };
}
