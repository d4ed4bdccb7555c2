import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { classifyError, NotApiResponseError } from './api-error';

export type ApiClient = AxiosInstance;

/** Android's HTTP stack has no timeout of its own. */
const REQUEST_TIMEOUT_MS = 15_000;

/** For uploads, imports and exports. */
export const TRANSFER_TIMEOUT_MS = 300_000;

interface ApiClientOptions {
  baseUrl: string;
  token: string | null;
  onUnauthenticated?: () => void;
}

/** A client is bound to one token, so that no request is ever sent as another user. */
export function createApiClient({
  baseUrl,
  token,
  onUnauthenticated,
}: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(requireApiResponse, (error: unknown) => {
    if (classifyError(error).kind === 'unauthenticated') {
      onUnauthenticated?.();
    }
    throw error;
  });
  return client;
}

/** A captive portal answers 200 with a page of its own. */
function requireApiResponse(response: AxiosResponse): AxiosResponse {
  const isJsonExpected =
    response.status === 200 && !response.config.responseType;
  const isHtml = String(response.headers['content-type']).includes('text/html');
  if (isHtml || (isJsonExpected && typeof response.data !== 'object')) {
    throw new NotApiResponseError(response.status);
  }
  return response;
}
