import type { ApiError } from '../../src/core/api.generated';

/**
 * An optional method and an API path without its query, such as `GET /trips`.
 * An asterisk matches one path segment.
 */
export type RequestPattern = string;

export function matchesRequest(
  pattern: RequestPattern,
  method: string,
  path: string,
): boolean {
  const expression = new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`);
  return expression.test(path) || expression.test(`${method} ${path}`);
}

/** The default reply to a request that a test makes fail. */
export const internalError: ApiError = {
  code: 'internal_error',
  message: 'The test made this request fail',
};
