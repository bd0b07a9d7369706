import { type AxiosResponse, isAxiosError } from 'axios';

import { ErrorCodeSchema } from '@/api/schemas.gen';
import type { ErrorCode, ErrorResponse } from '@/api/types.gen';

/** The server's codes, `unreachable` for a missing response, and `unknown` for anything else. */
export type AppErrorCode = ErrorCode | 'unreachable' | 'unknown';

interface ApiErrorDetails {
  status?: number;
  fields?: string[] | null;
  retryAfterSeconds?: number | null;
}

/** Unlike an axios error it holds nothing of the request, so no token or position is logged. */
export class ApiError extends Error {
  readonly code: AppErrorCode;
  /** The HTTP status, or 0 without a response. */
  readonly status: number;
  readonly fields: string[];
  readonly retryAfterMs: number | null;

  constructor(code: AppErrorCode, { status = 0, fields, retryAfterSeconds }: ApiErrorDetails = {}) {
    super(`Request failed: code=${code}, status=${status}`);
    this.code = code;
    this.status = status;
    this.fields = fields ?? [];
    this.retryAfterMs = retryAfterSeconds ? retryAfterSeconds * 1000 : null;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.code === 'unreachable' || [408, 429].includes(this.status) || this.status >= 500;
  }

  /** Whether the session was refused, which the API client has already acted on. */
  get isSessionError(): boolean {
    return this.code === 'invalid_token' || this.code === 'account_suspended';
  }
}

function parseResponse({ status, data, headers }: AxiosResponse<ErrorResponse | null>): ApiError {
  // A proxy's response has no code, and a newer server may send one that this version lacks.
  const knownCode = ErrorCodeSchema.enum.find((code) => code === data?.code);
  return new ApiError(knownCode ?? (status === 413 ? 'payload_too_large' : 'unknown'), {
    status,
    fields: data?.fields,
    retryAfterSeconds: Number(headers['retry-after']),
  });
}

export function parseError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('unknown');
  return error.response ? parseResponse(error.response) : new ApiError('unreachable');
}
