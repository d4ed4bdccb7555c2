import type { ApiError } from '../../src/core/api.generated';
import type { Backend } from '../api/backend';
import { filterMail } from '../api/mail';
import {
  internalError,
  matchesRequest,
  type RequestPattern,
} from '../api/request-pattern';
import {
  createResponse,
  parseRequest,
  routeRequest,
  type ParsedRequest,
} from './router';
import { FakeState } from './state';

/** `.invalid` never resolves, so no request can leave the process. */
export const FAKE_API_URL = 'http://daylift.invalid';

interface Interceptor {
  pattern: RequestPattern;
  remainingCount: number;
  respond: (request: ParsedRequest, signal: AbortSignal) => Promise<Response>;
}

function createNetworkError(): Error {
  return new TypeError('Failed to fetch');
}

/**
 * An in-memory server behind a `fetch` function. Each fault applies to the next
 * `count` matching requests, by default to all, until `restoreRequests`.
 */
export class FakeServer {
  readonly state = new FakeState();
  /** While false, the app's requests and sockets fail without arriving. */
  isReachable = true;
  private readonly requests: ParsedRequest[] = [];
  private interceptors: Interceptor[] = [];

  /** For seeding and checking: it meets no fault and is not logged. */
  readonly backend: Backend = {
    apiUrl: FAKE_API_URL,
    fetch: async request =>
      routeRequest(this.state, await parseRequest(request)),
    listMail: async recipient => filterMail(this.state.mail, recipient),
  };

  /** The app's connection. */
  readonly fetch: typeof fetch = async (input, options) => {
    if (!this.isReachable) {
      throw createNetworkError();
    }
    const rawRequest = new Request(input, options);
    const request = await parseRequest(rawRequest);
    this.requests.push(request);
    const interceptor = this.interceptors.findLast(
      ({ pattern, remainingCount }) =>
        remainingCount > 0 &&
        matchesRequest(pattern, request.method, request.path),
    );
    if (!interceptor) {
      return routeRequest(this.state, request);
    }
    interceptor.remainingCount--;
    return interceptor.respond(request, rawRequest.signal);
  };

  /** The app's requests that arrived, oldest first. */
  listRequests(pattern: RequestPattern): ParsedRequest[] {
    return this.requests.filter(({ method, path }) =>
      matchesRequest(pattern, method, path),
    );
  }

  /** Answers with `body` (JSON or a Blob), also on a route that the fake lacks. */
  stubRequests(
    pattern: RequestPattern,
    body: object | undefined,
    status = 200,
    count = Infinity,
  ): void {
    this.interceptRequests(pattern, count, async () =>
      createResponse(body, status),
    );
  }

  failRequests(
    pattern: RequestPattern,
    status = 500,
    error: ApiError = internalError,
    count = Infinity,
  ): void {
    this.stubRequests(pattern, error, status, count);
  }

  /** Accepts the request and never answers. */
  holdRequests(pattern: RequestPattern, count = Infinity): void {
    this.interceptRequests(
      pattern,
      count,
      (_request, signal) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(signal.reason)),
        ),
    );
  }

  /** Applies the request, then drops the connection. */
  loseReplies(pattern: RequestPattern, count = Infinity): void {
    this.interceptRequests(pattern, count, async request => {
      routeRequest(this.state, request);
      throw createNetworkError();
    });
  }

  /** Answers with a Wi-Fi sign-in page. */
  showCaptivePortal(
    pattern: RequestPattern,
    status = 200,
    count = Infinity,
  ): void {
    const page = new Blob(['<html><body>Sign in to Wi-Fi</body></html>'], {
      type: 'text/html',
    });
    this.stubRequests(pattern, page, status, count);
  }

  restoreRequests(): void {
    this.interceptors = [];
  }

  /** The latest interceptor that matches a request answers it. */
  interceptRequests(
    pattern: RequestPattern,
    count: number,
    respond: Interceptor['respond'],
  ): void {
    this.interceptors.push({ pattern, remainingCount: count, respond });
  }
}
