import type { CodeVerification } from '../../src/core/api.generated';
import type { Backend } from './backend';
import { createApiClient, readData, type ApiClient } from './client';
import { findSignInCode } from './mail';
import { pollUntilDefined } from './polling';

export interface ApiSession {
  token: string;
  api: ApiClient;
}

/** Waits for a code in the mail to `email`, ignoring its first `skippedCount` messages. */
export function waitForSignInCode(
  backend: Backend,
  email: string,
  skippedCount = 0,
): Promise<string> {
  return pollUntilDefined(`a sign-in code for ${email}`, async () =>
    findSignInCode((await backend.listMail(email)).slice(skippedCount)),
  );
}

export async function requestSignInCode(
  backend: Backend,
  email: string,
): Promise<string> {
  const earlierMail = await backend.listMail(email);
  await readData(
    createApiClient(backend).POST('/auth/request', { body: { email } }),
  );
  return waitForSignInCode(backend, email, earlierMail.length);
}

/** Signs in as a person does: with the code that the server sends by mail. */
export async function signIn(
  backend: Backend,
  verification: Omit<CodeVerification, 'code'>,
): Promise<ApiSession> {
  const code = await requestSignInCode(backend, verification.email);
  const { token } = await readData(
    createApiClient(backend).POST('/auth/verify', {
      body: { ...verification, code },
    }),
  );
  return { token, api: createApiClient(backend, token) };
}
