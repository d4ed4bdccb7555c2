import moment from 'moment-timezone';
import type {
  DropoffPlace,
  EventAction,
  FamilyRide,
  FamilyStatus,
  Notice,
  NoticeKind,
  NoticeList,
  NoticeSelection,
  VerificationEvent,
} from '../../src/core/api.generated';
import { defineOperation, findById, type Call } from './operation';
import type { FakeState, StoredTrip } from './state';
import { getToday } from './trip-views';

const MAX_POSITION_AGE_MS = 2 * 60_000;

const noticeKindByAction: Record<EventAction, NoticeKind> = {
  pickup: 'pickedUp',
  dropoff: 'droppedOff',
  absent: 'absent',
  handoverFailed: 'nobodyHome',
};

export function createNotices(
  state: FakeState,
  trip: StoredTrip,
  event: VerificationEvent,
  dropoffPlace: DropoffPlace,
): void {
  const kind = noticeKindByAction[event.action];
  const recipients = state.users.filter(
    user =>
      user.linkedPassengerIds.includes(event.passengerId) &&
      !user.noticeSettings.disabledKinds.includes(kind),
  );
  for (const user of recipients) {
    const notice: Notice = {
      id: crypto.randomUUID(),
      kind,
      passengerId: event.passengerId,
      passengerName: event.passengerName,
      tripType: trip.type,
      at: event.at,
      dropoffPlace: kind === 'droppedOff' ? dropoffPlace : undefined,
      dropoffLocation: event.dropoffLocation,
      receivedBy: event.receivedBy,
    };
    const stored = { userId: user.id, notice };
    state.notices.unshift(stored);
    state.noticeListeners.forEach(listener => listener(stored));
  }
}

function describeRide(
  state: FakeState,
  trip: StoredTrip,
  passengerId: string,
): FamilyRide[] {
  const status = trip.statuses.find(entry => entry.passengerId === passengerId);
  const [pickupStop, dropoffStop] = trip.stopSnapshot.filter(
    stop => stop.kind === 'centre' || stop.passengerIds.includes(passengerId),
  );
  if (!status || !pickupStop || !dropoffStop) {
    return [];
  }
  const getPlannedTime = (offsetMinutes: number): string =>
    moment
      .tz(`${trip.date} ${trip.plannedStart}`, state.organisation.timezone)
      .add(offsetMinutes, 'minutes')
      .toISOString();
  const { position } = trip;
  const nextStop = status.status === 'Pending' ? pickupStop : dropoffStop;
  const hasEta =
    (status.status === 'Pending' || status.status === 'PickedUp') &&
    position &&
    Date.now() - Date.parse(position.at) < MAX_POSITION_AGE_MS;

  return [
    {
      tripId: trip.id,
      type: trip.type,
      date: trip.date,
      tripState: trip.state,
      driverName: trip.driverName,
      plannedPickupAt: getPlannedTime(pickupStop.plannedOffsetMinutes),
      plannedDropoffAt: getPlannedTime(dropoffStop.plannedOffsetMinutes),
      status: status.status,
      pickupAt: status.pickupAt,
      pickupMethod: status.pickupMethod,
      dropoffAt: status.dropoffAt,
      dropoffMethod: status.dropoffMethod,
      dropoffPlace: status.dropoffPlace,
      dropoffLocation: status.dropoffLocation,
      receivedBy: status.receivedBy,
      absentAt: status.absentAt,
      absentReason: status.absentReason,
      handoverFailedAt: status.handoverFailedAt,
      eta: hasEta
        ? position.stopEtas.find(({ stopId }) => stopId === nextStop.id)?.eta
        : undefined,
      positionUpdatedAt: position?.at,
    },
  ];
}

function getFamilyStatus({ state, caller }: Call): FamilyStatus {
  const date = getToday(state);
  const passengers = caller.linkedPassengerIds.map(passengerId => {
    const { id, name, photoUrl } = findById(state.passengers, passengerId);
    const rides = state.trips
      .flatMap(trip => describeRide(state, trip, id))
      .sort((first, second) =>
        first.plannedPickupAt.localeCompare(second.plannedPickupAt),
      );
    return {
      id,
      name,
      photoUrl,
      rides: rides.filter(ride => ride.date === date),
      upcomingRides: rides.filter(ride => ride.date > date),
    };
  });
  const { name: centreName, phone: centrePhone } = state.organisation;
  return { date, centreName, centrePhone, passengers };
}

function listNotices({ state, caller }: Call): NoticeList {
  const items = state.notices
    .filter(({ userId }) => userId === caller.id)
    .map(({ notice }) => notice);
  return { items, unreadCount: items.filter(notice => !notice.readAt).length };
}

function markNoticesRead(call: Call<NoticeSelection>): void {
  for (const notice of listNotices(call).items) {
    if (call.body.noticeIds.includes(notice.id)) {
      notice.readAt ??= new Date().toISOString();
    }
  }
}

export const familyOperations = [
  defineOperation('GET /family/status', ['family'], getFamilyStatus),
  defineOperation('GET /notices', ['family'], listNotices),
  defineOperation('POST /notices/read', ['family'], markNoticesRead, 204),
];
