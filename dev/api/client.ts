import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../src/core/api.generated';
import type { LocalFile } from '../../src/platform/files';
import type { Backend } from './backend';

/** Typed from the OpenAPI file. A call resolves to `{data, error, response}`. */
export type ApiClient = Client<paths>;

export function createApiClient(backend: Backend, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl: backend.apiUrl,
    fetch: backend.fetch,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** Resolves to the body of a successful reply, and rejects on any other. */
export async function readData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(
      `${response.url} answered ${response.status}: ${JSON.stringify(error)}`,
    );
  }
  return data as Data;
}

/** The options of a call whose path has one `{id}`. */
export function withId(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

/**
 * The options of a multipart call. The generated types describe a file as a
 * string, so the typed `body` is a placeholder and the serializer sends the form.
 */
export async function withForm(
  fields: Record<string, string | LocalFile>,
): Promise<{ body: never; bodySerializer: () => FormData }> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') {
      form.append(name, value);
    } else {
      form.append(name, await (await fetch(value.uri)).blob(), value.name);
    }
  }
  return { body: fields as never, bodySerializer: () => form };
}
