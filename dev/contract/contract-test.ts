import { test as goServerTest } from '../../e2e/support/test';
import { FakeServer } from '../fake-server/fake-server';

export { expect } from '@playwright/test';

const fakeServerTest = goServerTest.extend({
  backend: ({}, provide) => provide(new FakeServer().backend),
});

/** Declares the same tests twice: for the fake server and for the Go server. */
export function describeContract(
  declareTests: (test: typeof goServerTest) => void,
): void {
  fakeServerTest.describe('fake server', () => declareTests(fakeServerTest));
  goServerTest.describe('Go server', () => declareTests(goServerTest));
}

/** Resolves to an error reply's status and code, such as `409 wrong_passenger`. */
export async function describeRefusal(
  call: Promise<{ error?: { code: string }; response: Response }>,
): Promise<string> {
  const { error, response } = await call;
  return `${response.status} ${error?.code}`;
}
