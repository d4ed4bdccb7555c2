import { type ApiClient, TRANSFER_TIMEOUT_MS } from '../../core/api-client';
import type {
  FamilyInvitation,
  Passenger,
  PassengerCreation,
  PassengerImportReport,
  PassengerList,
  PassengerUpdate,
  PlannedAbsenceCreation,
} from '../../core/api.generated';
import { type Download, downloadFile } from '../../core/download';

export async function listPassengers(api: ApiClient): Promise<Passenger[]> {
  return (await api.get<PassengerList>('/passengers')).data.items;
}

export async function createPassenger(
  api: ApiClient,
  creation: PassengerCreation,
): Promise<Passenger> {
  return (await api.post<Passenger>('/passengers', creation)).data;
}

export async function updatePassenger(
  api: ApiClient,
  id: string,
  update: PassengerUpdate,
): Promise<Passenger> {
  return (await api.patch<Passenger>(`/passengers/${id}`, update)).data;
}

export async function deletePassenger(
  api: ApiClient,
  id: string,
): Promise<void> {
  await api.delete(`/passengers/${id}`);
}

export async function uploadPhoto(
  api: ApiClient,
  id: string,
  form: FormData,
): Promise<Passenger> {
  const options = { timeout: TRANSFER_TIMEOUT_MS };
  return (
    await api.putForm<Passenger>(`/passengers/${id}/photo`, form, options)
  ).data;
}

export async function inviteFamilyMember(
  api: ApiClient,
  id: string,
  invitation: FamilyInvitation,
): Promise<Passenger> {
  return (
    await api.post<Passenger>(`/passengers/${id}/invitations`, invitation)
  ).data;
}

export async function createAbsence(
  api: ApiClient,
  id: string,
  absence: PlannedAbsenceCreation,
): Promise<Passenger> {
  return (await api.post<Passenger>(`/passengers/${id}/absences`, absence))
    .data;
}

export async function deleteAbsence(
  api: ApiClient,
  id: string,
  absenceId: string,
): Promise<Passenger> {
  return (
    await api.delete<Passenger>(`/passengers/${id}/absences/${absenceId}`)
  ).data;
}

export function downloadImportTemplate(api: ApiClient): Promise<Download> {
  return downloadFile(api, { url: '/passengers/import-template' });
}

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export async function importPassengers(
  api: ApiClient,
  form: FormData,
  {
    dryRun,
    onProgress,
  }: { dryRun: boolean; onProgress: (fraction: number) => void },
): Promise<PassengerImportReport> {
  const response = await api.postForm<PassengerImportReport>(
    '/passengers/import',
    form,
    {
      params: { dryRun },
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  );
  return response.data;
}
