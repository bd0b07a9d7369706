import { create as createAxios, isAxiosError } from 'axios';

import { client } from '@/api/client.gen';
import { parseError } from '@/lib/api-error';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken(): string | null;
  handleUnauthorized(): void;
  handleSuspended(): void;
}

/** Configures the client behind every function of `@/api/sdk.gen`. They reject with `ApiError`. */
export function configureApiClient(options: ApiClientOptions): void {
  const { apiUrl, getToken, handleUnauthorized, handleSuspended } = options;
  const axios = createAxios();

  axios.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = parseError(error);
    // A late response to an earlier session's request must not affect the current session.
    const isCurrentSession =
      isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (isCurrentSession && apiError.status === 401) handleUnauthorized();
    if (isCurrentSession && apiError.code === 'account_suspended') handleSuspended();
    throw apiError;
  });

  client.setConfig({
    axios,
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => getToken() ?? undefined,
  });
}
