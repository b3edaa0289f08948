import { AxiosError, isAxiosError } from 'axios';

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

/** For a 200 that is not the API's, such as a captive portal's page. Its code is `offline`. */
export function createUnexpectedBodyError(path: string): AxiosError {
  return new AxiosError(`GET ${path} returned an unexpected body.`, AxiosError.ERR_BAD_RESPONSE);
}
