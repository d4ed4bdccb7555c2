import type { ApiClient } from '../../core/api-client';
import type {
  Alert,
  Board,
  operations,
  Trip,
  TripConflict,
  TripConflictList,
  TripCreation,
  TripPassengerAddition,
  TripUpdate,
} from '../../core/api.generated';
import { type Download, downloadFile } from '../../core/download';

export type CandidateTrip =
  operations['listTripConflicts']['parameters']['query'];

interface TripPassengerIds {
  tripId: string;
  passengerId: string;
}

const getPassengerPath = ({ tripId, passengerId }: TripPassengerIds): string =>
  `/trips/${tripId}/passengers/${passengerId}`;

export async function getBoard(api: ApiClient, date: string): Promise<Board> {
  return (await api.get<Board>('/board', { params: { date } })).data;
}

export async function acknowledgeAlert(
  api: ApiClient,
  { tripId, key }: Alert,
): Promise<void> {
  await api.post(`/trips/${tripId}/alert-acknowledgements`, { key });
}

export async function listConflicts(
  api: ApiClient,
  candidate: CandidateTrip,
): Promise<TripConflict[]> {
  const { data } = await api.get<TripConflictList>('/trip-conflicts', {
    params: candidate,
  });
  return data.items;
}

export async function createTrip(
  api: ApiClient,
  creation: TripCreation,
): Promise<Trip> {
  return (await api.post<Trip>('/trips', creation)).data;
}

export async function updateTrip(
  api: ApiClient,
  tripId: string,
  update: TripUpdate,
): Promise<Trip> {
  return (await api.patch<Trip>(`/trips/${tripId}`, update)).data;
}

export async function cancelTrip(
  api: ApiClient,
  tripId: string,
): Promise<Trip> {
  return (await api.post<Trip>(`/trips/${tripId}/cancel`)).data;
}

export async function addPassenger(
  api: ApiClient,
  ids: TripPassengerIds,
  addition: TripPassengerAddition,
): Promise<Trip> {
  return (await api.put<Trip>(getPassengerPath(ids), addition)).data;
}

export async function removePassenger(
  api: ApiClient,
  ids: TripPassengerIds,
): Promise<Trip> {
  return (await api.delete<Trip>(getPassengerPath(ids))).data;
}

export async function closePassengerRecord(
  api: ApiClient,
  ids: TripPassengerIds,
  note: string,
): Promise<Trip> {
  return (await api.post<Trip>(`${getPassengerPath(ids)}/close`, { note }))
    .data;
}

export function downloadManifest(
  api: ApiClient,
  tripId: string,
): Promise<Download> {
  return downloadFile(api, { url: `/trips/${tripId}/manifest` });
}
