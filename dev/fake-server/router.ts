import { matchesRequest } from '../api/request-pattern';
import { accountOperations } from './accounts';
import { eventOperations } from './events';
import { familyOperations } from './family';
import { Refusal } from './operation';
import { passengerOperations } from './passengers';
import { routeOperations } from './routes';
import type { FakeState } from './state';
import { tripPlanningOperations } from './trip-planning';
import { tripRunningOperations } from './trip-running';

export interface ParsedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  token: string;
  /** Parsed JSON, or the FormData of a multipart request. */
  body: unknown;
}

const operations = [
  ...accountOperations,
  ...passengerOperations,
  ...routeOperations,
  ...tripPlanningOperations,
  ...tripRunningOperations,
  ...eventOperations,
  ...familyOperations,
];

export async function parseRequest(request: Request): Promise<ParsedRequest> {
  const { pathname: path, searchParams: query } = new URL(request.url);
  const token = request.headers.get('Authorization')?.split(' ')[1] ?? '';
  const isForm = request.headers.get('Content-Type')?.startsWith('multipart/');
  const body = isForm
    ? await request.formData()
    : JSON.parse((await request.text()) || 'null');
  return { method: request.method, path, query, token, body };
}

export function createResponse(body: unknown, status: number): Response {
  return body === undefined || body instanceof Blob
    ? new Response(body, { status })
    : Response.json(body, { status });
}

function runOperation(state: FakeState, request: ParsedRequest): Response {
  const { method, path, query, token, body } = request;
  const operation = operations.find(({ pattern }) =>
    matchesRequest(pattern, method, path),
  );
  if (!operation) {
    const message = `The fake server has no ${method} ${path}`;
    throw new Refusal('not_found', { message });
  }
  const caller = state.findUserByToken(token);
  if (operation.roles !== 'public') {
    if (!caller) {
      throw new Refusal('unauthenticated');
    }
    if (!operation.roles.includes(caller.role)) {
      throw new Refusal('forbidden');
    }
  }
  const result = operation.handle({
    state,
    caller: caller!,
    token,
    id: path.split('/')[2] ?? '',
    query,
    // Unlike the Go server, the fake trusts a body to match the OpenAPI file.
    body: body as never,
  });
  return createResponse(result, operation.status);
}

export function routeRequest(
  state: FakeState,
  request: ParsedRequest,
): Response {
  try {
    return runOperation(state, request);
  } catch (error) {
    if (error instanceof Refusal) {
      return createResponse(error.body, error.status);
    }
    throw error;
  }
}
