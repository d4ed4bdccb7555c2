import { randomInt } from 'node:crypto';
import type {
  CodeRequest,
  CodeVerification,
  CurrentUser,
  Session,
  UserCreation,
} from '../../src/core/api.generated';
import {
  allRoles,
  defineOperation,
  findById,
  insertOnce,
  Refusal,
  type Call,
} from './operation';
import type { FakeState, StoredUser } from './state';

const CODE_LIFETIME_MS = 10 * 60_000;

function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}

function insertUser(state: FakeState, creation: UserCreation): StoredUser {
  const email = normaliseEmail(creation.email);
  if (
    state.users.some(user => user.email === email && user.id !== creation.id)
  ) {
    throw new Refusal('email_in_use', { field: 'email' });
  }
  return insertOnce(state.users, {
    id: crypto.randomUUID(),
    orgId: state.organisation.id,
    phone: '',
    linkedPassengerIds: [],
    active: true,
    language: 'en',
    noticeSettings: { emailEnabled: true, disabledKinds: [] },
    ...creation,
    email,
  });
}

function requestCode({ state, body }: Call<CodeRequest>): void {
  const to = normaliseEmail(body.email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  state.codesByEmail.set(to, {
    code,
    expiresAt: Date.now() + CODE_LIFETIME_MS,
  });
  const id = state.mail.length + 1;
  state.mail.push({ id, to, subject: code, text: code, html: code });
}

function signUp({ state, body }: Call<CodeVerification>): StoredUser {
  if (!body.newOrganisation) {
    throw new Refusal('organisation_required');
  }
  const { displayName, ...organisation } = body.newOrganisation;
  Object.assign(state.organisation, organisation);
  return insertUser(state, {
    email: body.email,
    displayName,
    role: 'coordinator',
  });
}

function verifyCode(call: Call<CodeVerification>): Session {
  const { state, body } = call;
  const email = normaliseEmail(body.email);
  const issued = state.codesByEmail.get(email);
  if (issued?.code !== body.code || issued.expiresAt <= Date.now()) {
    throw new Refusal('invalid_code');
  }
  const user =
    state.users.find(other => other.email === email && other.active) ??
    signUp(call);
  state.codesByEmail.delete(email);
  const token = crypto.randomUUID();
  state.userIdsByToken.set(token, user.id);
  return { token, role: user.role };
}

function getCurrentUser({ state, caller }: Call): CurrentUser {
  const { id, name, timezone, phone } = state.organisation;
  return {
    ...caller,
    organisation: { id, name, timezone, phone },
    faceMatchingAvailable: state.faceMatchingAvailable,
  };
}

function updateCurrentUser(call: Call): CurrentUser {
  Object.assign(call.caller, call.body);
  call.caller.pushId ??= undefined;
  return getCurrentUser(call);
}

export const accountOperations = [
  defineOperation('POST /auth/request', 'public', requestCode, 202),
  defineOperation('POST /auth/verify', 'public', verifyCode),
  defineOperation(
    'POST /auth/logout',
    allRoles,
    ({ state, token }) => {
      state.userIdsByToken.delete(token);
    },
    204,
  ),
  defineOperation('GET /users/me', allRoles, getCurrentUser),
  defineOperation('PATCH /users/me', allRoles, updateCurrentUser),
  defineOperation('GET /users', ['coordinator'], ({ state }) => ({
    items: state.users,
  })),
  defineOperation(
    'POST /users',
    ['coordinator'],
    ({ state, body }) => insertUser(state, body),
    201,
  ),
  defineOperation('PATCH /users/*', ['coordinator'], ({ state, id, body }) =>
    Object.assign(findById(state.users, id), body),
  ),
  defineOperation('GET /organisations/*', ['coordinator'], ({ state, id }) =>
    findById([state.organisation], id),
  ),
  defineOperation(
    'PATCH /organisations/*',
    ['coordinator'],
    ({ state, id, body }) =>
      Object.assign(findById([state.organisation], id), body),
  ),
];
