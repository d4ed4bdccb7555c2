import type { ApiError, ErrorCode, Role } from '../../src/core/api.generated';
import type { FakeState, StoredUser } from './state';

export interface Call<Body = unknown> {
  state: FakeState;
  /** Not set for a public operation. */
  caller: StoredUser;
  token: string;
  /** The second path segment. */
  id: string;
  query: URLSearchParams;
  body: Body;
}

export interface Operation {
  /** A `RequestPattern`. */
  pattern: string;
  roles: Role[] | 'public';
  status: number;
  handle: (call: Call<never>) => unknown;
}

export const allRoles: Role[] = ['coordinator', 'driver', 'family'];

export function defineOperation(
  pattern: string,
  roles: Operation['roles'],
  handle: Operation['handle'],
  status = 200,
): Operation {
  return { pattern, roles, handle, status };
}

const statusByCode: Partial<Record<ErrorCode, number>> = {
  forbidden: 403,
  invalid_code: 401,
  invalid_request: 400,
  invalid_route: 422,
  not_found: 404,
  reason_required: 422,
  receiver_required: 422,
  unauthenticated: 401,
  vehicle_check_required: 422,
};

/** Thrown by an operation to answer with an API error. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ApiError;

  constructor(code: ErrorCode, details: Partial<ApiError> = {}) {
    super(`The fake server refused the request with ${code}`);
    this.status = statusByCode[code] ?? 409;
    this.body = { code, message: this.message, ...details };
  }
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new Refusal('not_found');
  }
  return item;
}

/** Stores `item`, unless its id is stored already. Returns the stored item. */
export function insertOnce<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item {
  if (!items.some(({ id }) => id === item.id)) {
    items.push(item);
  }
  return findById(items, item.id);
}
