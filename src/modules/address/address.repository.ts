import { type ApiClient, TRANSFER_TIMEOUT_MS } from '../../core/api-client';
import type {
  AddressImportReport,
  Place,
  PlaceList,
} from '../../core/api.generated';

export async function searchAddresses(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<Place[]> {
  const response = await api.get<PlaceList>('/addresses', {
    params: { query },
    signal,
  });
  return response.data.items;
}

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export async function importAddresses(
  api: ApiClient,
  form: FormData,
  onProgress: (fraction: number) => void,
): Promise<AddressImportReport> {
  const response = await api.postForm<AddressImportReport>(
    '/addresses/import',
    form,
    {
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  );
  return response.data;
}
