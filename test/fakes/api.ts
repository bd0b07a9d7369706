import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { client } from '@/api/client.gen';
import type { ErrorCode } from '@/api/types.gen';

/** For example `GET /dogs/{id}`. A `{name}` segment matches any value. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface FakeRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  /** The parsed JSON body. It is empty for any other body. */
  body: Record<string, unknown>;
  token: string | null;
  reportProgress(fraction: number): void;
}

type Handler = (request: FakeRequest) => unknown;

/** The response of a request that fails. */
export class HttpFailure {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: { fields?: string[]; retryAfterSeconds?: number } = {},
  ) {}
}

/** The result of a request that gets no response. */
export const NETWORK_FAILURE = { isNetworkFailure: true };

function matchesRoute(route: string, { method, path }: FakeRequest) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(config.url ?? '');
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    path: url.pathname,
    query: url.searchParams,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
    token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    reportProgress: (progress) =>
      config.onUploadProgress?.({ progress, loaded: 0, bytes: 0, lengthComputable: true }),
  };
}

function createResponse(result: unknown, config: InternalAxiosRequestConfig): AxiosResponse {
  if (result === NETWORK_FAILURE) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const response = { data: result, status: 200, statusText: '', headers: {}, config };
  if (!(result instanceof HttpFailure)) return response;

  const { status, code, details } = result;
  throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, null, {
    ...response,
    status,
    data: { code, detail: code, fields: details.fields },
    headers: { 'retry-after': details.retryAfterSeconds?.toString() },
  });
}

/** Replaces the transport of the generated client, so that the app's own interceptors still run. */
export function installFakeApi(responses: FakeResponses) {
  const handlers = Object.entries(responses).map(([route, response]) => ({ route, response }));
  const requests: FakeRequest[] = [];

  async function handleRequest(request: FakeRequest) {
    if (!onlineManager.isOnline()) return NETWORK_FAILURE;
    requests.push(request);
    const response = handlers.findLast(({ route }) => matchesRoute(route, request))?.response;
    if (response === undefined) return new HttpFailure(404, 'not_found');
    return typeof response === 'function' ? response(request) : response;
  }

  client.setConfig({
    adapter: async (config) => createResponse(await handleRequest(parseRequest(config)), config),
  });

  return {
    /** `response` is a body, a failure, or a function that returns one. The newest match wins. */
    setResponse(route: Route, response: Handler | object = {}) {
      handlers.push({ route, response });
    },
    getAllRequests: () => requests,
    getRequests: (route: Route) => requests.filter((request) => matchesRoute(route, request)),
  };
}

export type FakeApi = ReturnType<typeof installFakeApi>;
export type FakeResponses = Partial<Record<Route, Handler | object>>;
