import { AxiosError } from 'axios';
import { createApiClient } from './api-client';
import { classifyError } from './api-error';

async function classifyReply(
  { status, data, contentType = 'application/json' },
  request = {},
) {
  const adapter = async config => {
    const response = {
      status,
      data,
      config,
      headers: { 'content-type': contentType },
    };
    if (status >= 400) {
      throw new AxiosError('failed', undefined, config, undefined, response);
    }
    return response;
  };
  const client = createApiClient({ baseUrl: '', token: 'token' });
  return client.get('/trips', { adapter, ...request }).catch(classifyError);
}

test.each([
  [400, 'invalid_request', 'refused'],
  [401, 'unauthenticated', 'unauthenticated'],
  [401, 'invalid_code', 'refused'],
  [409, 'invalid_transition', 'refused'],
  [429, 'rate_limited', 'transient'],
  [500, 'internal_error', 'transient'],
])('status %d with code %s is %s', async (status, code, expectedKind) => {
  const classified = await classifyReply({
    status,
    data: { code, message: '' },
  });

  expect(classified.kind).toBe(expectedKind);
});

test.each([200, 401, 403])(
  "a captive portal's page with status %d is unreachable",
  async status => {
    const classified = await classifyReply({
      status,
      data: '<html></html>',
      contentType: 'text/html',
    });

    expect(classified.kind).toBe('unreachable');
  },
);

test('the error body of a download is decoded', async () => {
  const data = Uint8Array.from(
    Buffer.from('{"code":"not_found","message":""}'),
  ).buffer;

  const classified = await classifyReply(
    { status: 404, data },
    { responseType: 'arraybuffer' },
  );

  expect(classified.body.code).toBe('not_found');
});
