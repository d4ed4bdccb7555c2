import { isAxiosError } from 'axios';
import { Buffer } from 'buffer';
import type { ApiError } from './api.generated';

export class NotApiResponseError extends Error {
  constructor(status: number) {
    super(`the response with status ${status} did not come from the API`);
  }
}

type ClassifiedError =
  /** No connection, a timeout, or a reply that is not the API's. */
  | { kind: 'unreachable' }
  /** Not a request error at all. */
  | { kind: 'unexpected' }
  /** `transient` (408, 429, 5xx) may succeed later; `refused` will not. */
  | { kind: 'unauthenticated' | 'transient' | 'refused'; body: ApiError };

export function classifyError(error: unknown): ClassifiedError {
  if (error instanceof NotApiResponseError) {
    return { kind: 'unreachable' };
  }
  if (!isAxiosError(error)) {
    return { kind: 'unexpected' };
  }
  const body = error.response && readErrorBody(error.response);
  if (!error.response || !body) {
    return { kind: 'unreachable' };
  }
  const { status } = error.response;
  if (body.code === 'unauthenticated') {
    return { kind: 'unauthenticated', body };
  }
  const isTransient = status === 408 || status === 429 || status >= 500;
  return { kind: isTransient ? 'transient' : 'refused', body };
}

/** Returns the API's error body, or undefined when the API did not answer. */
export function getApiError(error: unknown): ApiError | undefined {
  const classified = classifyError(error);
  return 'body' in classified ? classified.body : undefined;
}

function readErrorBody(response: {
  data: unknown;
  config: { responseType?: string };
}): ApiError | undefined {
  const body =
    response.config.responseType === 'arraybuffer'
      ? parseJsonBytes(response.data as ArrayBuffer)
      : response.data;
  const { code, message } = (body ?? {}) as Partial<ApiError>;
  return typeof code === 'string' && typeof message === 'string'
    ? (body as ApiError)
    : undefined;
}

function parseJsonBytes(content: ArrayBuffer): unknown {
  try {
    return JSON.parse(Buffer.from(content).toString('utf8'));
  } catch {
    return undefined;
  }
}
