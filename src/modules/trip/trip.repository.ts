import type { ApiClient } from '../../core/api-client';
import type {
  FaceMatch,
  PositionUpdate,
  Trip,
  TripSummary,
  TripSummaryList,
} from '../../core/api.generated';
import type { Files, LocalFile } from '../../platform/files';
import type { TripWrite } from './domain/trip-write';

const MAX_PAGE_SIZE = 200;

const writePaths: Record<TripWrite['kind'], string> = {
  start: 'start',
  end: 'end',
  event: 'events',
};

/** Returns the driver's trips in the date range, and any open trip. */
export async function listTrips(
  api: ApiClient,
  range: { startDate: string; endDate: string },
  signal: AbortSignal,
): Promise<TripSummary[]> {
  const { data } = await api.get<TripSummaryList>('/trips', {
    params: { ...range, includeOpen: true, limit: MAX_PAGE_SIZE },
    signal,
  });
  return data.items;
}

export async function getTrip(
  api: ApiClient,
  tripId: string,
  signal: AbortSignal,
): Promise<Trip> {
  const { data } = await api.get<Trip>(`/trips/${tripId}`, { signal });
  return data;
}

export async function sendWrite(
  api: ApiClient,
  write: TripWrite,
): Promise<void> {
  await api.post(
    `/trips/${write.tripId}/${writePaths[write.kind]}`,
    write.body,
  );
}

export async function sendPosition(
  api: ApiClient,
  tripId: string,
  position: PositionUpdate,
): Promise<void> {
  await api.post(`/trips/${tripId}/position`, position);
}

export async function matchFace(
  api: ApiClient,
  files: Files,
  request: { passengerId: string; clientId: string; frame: LocalFile },
): Promise<FaceMatch> {
  const form = new FormData();
  form.append('passengerId', request.passengerId);
  form.append('clientId', request.clientId);
  await files.appendToForm(form, 'frame', request.frame);
  const { data } = await api.postForm<FaceMatch>('/faces/match', form);
  return data;
}
