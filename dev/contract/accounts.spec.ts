import { createUniqueEmail } from '../api/account';
import { createApiClient, readData } from '../api/client';
import { requestSignInCode } from '../api/sign-in';
import { describeContract, describeRefusal, expect } from './contract-test';

describeContract(test => {
  function verifyCode(backend, email, code) {
    return createApiClient(backend).POST('/auth/verify', {
      body: { email, code },
    });
  }

  test('a mailed code returns a token and the role', async ({
    backend,
    organisation,
  }) => {
    const { email } = await organisation.createDriver();
    const code = await requestSignInCode(backend, email);

    const actual = await readData(verifyCode(backend, email, code));

    expect(actual).toEqual({ token: expect.any(String), role: 'driver' });
  });

  test('a wrong code is refused', async ({ backend, organisation }) => {
    const { email } = await organisation.createDriver();
    const code = await requestSignInCode(backend, email);
    const wrongCode = code === '000000' ? '000001' : '000000';

    const actual = await describeRefusal(verifyCode(backend, email, wrongCode));

    expect(actual).toBe('401 invalid_code');
  });

  test('a code works once', async ({ backend, organisation }) => {
    const { email } = await organisation.createDriver();
    const code = await requestSignInCode(backend, email);
    await readData(verifyCode(backend, email, code));

    const actual = await describeRefusal(verifyCode(backend, email, code));

    expect(actual).toBe('401 invalid_code');
  });

  test('an unknown address must create an organisation', async ({
    backend,
  }) => {
    const email = createUniqueEmail('unknown');
    const code = await requestSignInCode(backend, email);

    const actual = await describeRefusal(verifyCode(backend, email, code));

    expect(actual).toBe('409 organisation_required');
  });

  test('the current user has default settings', async ({
    organisation,
    timezoneId,
  }) => {
    const actual = await readData(organisation.api.GET('/users/me'));

    expect(actual).toMatchObject({
      role: 'coordinator',
      language: 'en',
      noticeSettings: { emailEnabled: true, disabledKinds: [] },
      organisation: { name: 'Riverside Day Centre', timezone: timezoneId },
    });
  });

  test('sign-out ends the session', async ({ organisation: { api } }) => {
    await readData(api.POST('/auth/logout'));

    expect(await describeRefusal(api.GET('/users/me'))).toBe(
      '401 unauthenticated',
    );
  });

  test('a driver cannot list passengers', async ({ organisation }) => {
    const driver = await organisation.createDriver();
    const { api } = await driver.getSession();

    expect(await describeRefusal(api.GET('/passengers'))).toBe('403 forbidden');
  });
});
