import type { ApiClient } from '../../core/api-client';
import type {
  operations,
  Trip,
  TripNote,
  TripNoteCreation,
  TripNoteList,
  TripSummaryList,
  VerificationEvent,
  VerificationEventList,
} from '../../core/api.generated';
import { type Download, downloadFile } from '../../core/download';
import type { DateRange } from './domain/date-range';

export type TripFilter = NonNullable<
  operations['listTrips']['parameters']['query']
>;

export async function listTrips(
  api: ApiClient,
  filter: TripFilter,
): Promise<TripSummaryList> {
  return (await api.get<TripSummaryList>('/trips', { params: filter })).data;
}

export async function getTrip(api: ApiClient, tripId: string): Promise<Trip> {
  return (await api.get<Trip>(`/trips/${tripId}`)).data;
}

export async function listEvents(
  api: ApiClient,
  tripId: string,
): Promise<VerificationEvent[]> {
  return (await api.get<VerificationEventList>(`/trips/${tripId}/events`)).data
    .items;
}

export async function listNotes(
  api: ApiClient,
  tripId: string,
): Promise<TripNote[]> {
  return (await api.get<TripNoteList>(`/trips/${tripId}/notes`)).data.items;
}

export async function createNote(
  api: ApiClient,
  tripId: string,
  creation: TripNoteCreation,
): Promise<TripNote> {
  return (await api.post<TripNote>(`/trips/${tripId}/notes`, creation)).data;
}

export function downloadTripRecord(
  api: ApiClient,
  tripId: string,
): Promise<Download> {
  return downloadFile(api, { url: `/trips/${tripId}/export` });
}

export function downloadRideRecords(
  api: ApiClient,
  range: DateRange,
): Promise<Download> {
  return downloadFile(api, { url: '/exports/rides', params: range });
}
