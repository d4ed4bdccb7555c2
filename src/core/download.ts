import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { Buffer } from 'buffer';
import { type ApiClient, TRANSFER_TIMEOUT_MS } from './api-client';

export interface Download {
  base64Content: string;
  headers: AxiosResponse['headers'];
}

/** Requests a file: a photo, a PDF or a CSV. */
export async function downloadFile(
  api: ApiClient,
  request: AxiosRequestConfig,
): Promise<Download> {
  const { data, headers } = await api.request<ArrayBuffer>({
    timeout: TRANSFER_TIMEOUT_MS,
    ...request,
    responseType: 'arraybuffer',
  });
  return { base64Content: Buffer.from(data).toString('base64'), headers };
}
