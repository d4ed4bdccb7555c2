import type { User } from '../../src/core/api.generated';
import type { Backend } from './backend';
import { signIn, type ApiSession } from './sign-in';

/** A user, and their session once one is needed. */
export interface Account extends Pick<User, 'id' | 'email' | 'displayName'> {
  /** Signs in on the first call, and returns the same session afterwards. */
  getSession: () => Promise<ApiSession>;
}

export function createAccount(
  backend: Backend,
  { id, email, displayName }: Omit<Account, 'getSession'>,
  existingSession?: ApiSession,
): Account {
  let session = existingSession && Promise.resolve(existingSession);
  return {
    id,
    email,
    displayName,
    getSession: () => (session ??= signIn(backend, { email })),
  };
}

/** The server limits sign-in codes for each address, so tests share none. */
export function createUniqueEmail(prefix: string): string {
  return `${prefix}.${crypto.randomUUID().slice(0, 8)}@example.com`;
}
