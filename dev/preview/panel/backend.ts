import type { Place, TripPassenger } from '../../../src/core/api.generated';
import { createPreviewBackend } from '../../api/backend';
import { createApiClient, readData, withId } from '../../api/client';
import { signIn, type ApiSession } from '../../api/sign-in';

export const backend = createPreviewBackend(window.location.origin);

export interface CurrentTrip {
  passengers: TripPassenger[];
  stops: (Place & { id: string; label: string })[];
}

export const noCurrentTrip: CurrentTrip = { passengers: [], stops: [] };

/**
 * Reads the cards and stops of the signed-in user's open trip, or else of their
 * next scheduled one. The phone's offline switch does not affect the panel.
 */
export async function loadCurrentTrip(
  token: string | null,
): Promise<CurrentTrip> {
  if (!token) {
    return noCurrentTrip;
  }
  const api = createApiClient(backend, token);
  const user = await readData(api.GET('/users/me'));
  if (user.role === 'family') {
    return noCurrentTrip;
  }
  const date = new Date().toLocaleDateString('en-CA', {
    timeZone: user.organisation.timezone,
  });
  const { items } = await readData(
    api.GET('/trips', { params: { query: { date, includeOpen: true } } }),
  );
  const summary =
    items.find(trip => trip.isOpen) ??
    items.find(trip => trip.state === 'Scheduled');
  if (!summary) {
    return noCurrentTrip;
  }
  const trip = await readData(api.GET('/trips/{id}', withId(summary.id)));
  return { passengers: trip.passengers, stops: trip.stopSnapshot };
}

/** Reuses a valid token, because the server sends only 5 codes an hour to an address. */
export async function getLoginSession(email: string): Promise<ApiSession> {
  const token = sessionStorage.getItem(email);
  if (token) {
    const api = createApiClient(backend, token);
    if ((await api.GET('/users/me')).response.ok) {
      return { token, api };
    }
  }
  const session = await signIn(backend, { email });
  sessionStorage.setItem(email, session.token);
  return session;
}
