import { type ApiClient, TRANSFER_TIMEOUT_MS } from '../../core/api-client';
import type { Passenger } from '../../core/api.generated';
import { type Download, downloadFile } from '../../core/download';

export function downloadCards(
  api: ApiClient,
  passengerIds: string[],
): Promise<Download> {
  return downloadFile(api, {
    method: 'POST',
    url: '/passengers/cards',
    data: { passengerIds },
  });
}

export async function replaceQrToken(
  api: ApiClient,
  id: string,
): Promise<Passenger> {
  return (await api.post<Passenger>(`/passengers/${id}/qr-token`)).data;
}

export async function bindNfcUid(
  api: ApiClient,
  id: string,
  nfcUid: string,
): Promise<Passenger> {
  return (await api.put<Passenger>(`/passengers/${id}/nfc-uid`, { nfcUid }))
    .data;
}

export async function unbindNfcUid(
  api: ApiClient,
  id: string,
): Promise<Passenger> {
  return (await api.delete<Passenger>(`/passengers/${id}/nfc-uid`)).data;
}

export async function enrolFace(
  api: ApiClient,
  id: string,
  form: FormData,
): Promise<Passenger> {
  const options = { timeout: TRANSFER_TIMEOUT_MS };
  return (await api.putForm<Passenger>(`/passengers/${id}/face`, form, options))
    .data;
}

export async function removeFace(
  api: ApiClient,
  id: string,
): Promise<Passenger> {
  return (await api.delete<Passenger>(`/passengers/${id}/face`)).data;
}
