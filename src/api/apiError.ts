import { isAxiosError } from 'axios';

export interface ApiFailure {
  /** The server's error code, `offline` without a response, or `unknown`. */
  code: string;
  status?: number;
  details?: Record<string, unknown>;
  retryAfterSeconds?: number;
}

export function describeApiError(error: unknown): ApiFailure {
  if (!isAxiosError<{ code?: string; details?: Record<string, unknown> } | undefined>(error)) {
    return { code: 'unknown' };
  }
  if (!error.response) return { code: 'offline' };

  const { status, data, headers } = error.response;
  // A proxy in front of a stopped API answers 5xx without the API's error body.
  const fallbackCode = status >= 500 ? 'service_unavailable' : 'unknown';
  return {
    code: data?.code ?? fallbackCode,
    status,
    details: data?.details,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}
