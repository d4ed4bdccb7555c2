import { randomBytes } from 'node:crypto';
import type {
  FaceMatch,
  NfcBinding,
  Passenger,
  PassengerCreation,
  PassengerList,
} from '../../src/core/api.generated';
import {
  allRoles,
  defineOperation,
  findById,
  insertOnce,
  Refusal,
  type Call,
} from './operation';
import type { FakeState } from './state';

function createQrToken(): string {
  return randomBytes(16).toString('base64url');
}

function describePassenger(state: FakeState, passenger: Passenger): Passenger {
  return {
    ...passenger,
    familyMembers: state.users
      .filter(user => user.linkedPassengerIds.includes(passenger.id))
      .map(({ id, displayName, email }) => ({ id, displayName, email })),
    routes: state.routes
      .filter(route =>
        route.stops.some(stop => stop.passengerIds.includes(passenger.id)),
      )
      .map(({ id, name, type }) => ({ id, name, type })),
  };
}

function listPassengers({ state }: Call): PassengerList {
  const items = state.passengers
    .filter(passenger => passenger.active)
    .map(passenger => describePassenger(state, passenger))
    .sort((first, second) => first.name.localeCompare(second.name));
  return { items };
}

function createPassenger({ state, body }: Call<PassengerCreation>): Passenger {
  return insertOnce(state.passengers, {
    id: crypto.randomUUID(),
    orgId: state.organisation.id,
    reference: '',
    notes: '',
    driverNote: '',
    assistance: [],
    handoverRequired: false,
    homeAddress: '',
    contacts: [],
    familyMembers: [],
    attendanceDays: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
    plannedAbsences: [],
    routes: [],
    qrToken: createQrToken(),
    faceEnrolled: false,
    active: true,
    ...body,
  });
}

function updatePassenger(
  { state, id }: Call,
  changes: Partial<Passenger>,
): Passenger {
  const passenger = Object.assign(findById(state.passengers, id), changes);
  passenger.homeCoordinates ??= undefined;
  return describePassenger(state, passenger);
}

function replacePhoto(call: Call<FormData>): Passenger {
  call.state.photosByPassengerId.set(call.id, call.body.get('photo') as Blob);
  const photoUrl = `/passengers/${call.id}/photo?version=${crypto.randomUUID()}`;
  return updatePassenger(call, { photoUrl });
}

function getPhoto({ state, id }: Call): Blob {
  const photo = state.photosByPassengerId.get(id);
  if (!photo) {
    throw new Refusal('not_found');
  }
  return photo;
}

function bindNfcUid(call: Call<NfcBinding>): Passenger {
  const { nfcUid } = call.body;
  const holder = call.state.passengers.find(other => other.nfcUid === nfcUid);
  if (holder && holder.id !== call.id) {
    throw new Refusal('nfc_uid_in_use', { names: [holder.name] });
  }
  return updatePassenger(call, { nfcUid });
}

function enrolFace(call: Call<FormData>): Passenger {
  const givenBy = String(call.body.get('consentGivenBy'));
  const faceConsent = { givenBy, at: new Date().toISOString() };
  return updatePassenger(call, { faceEnrolled: true, faceConsent });
}

function matchFace({ state, body }: Call<FormData>): FaceMatch {
  const passengerId = String(body.get('passengerId'));
  if (!findById(state.passengers, passengerId).faceEnrolled) {
    throw new Refusal('face_not_enrolled');
  }
  state.faceScoresByClientId.set(String(body.get('clientId')), state.faceScore);
  return { score: state.faceScore, faceFound: state.faceScore > 0 };
}

export const passengerOperations = [
  defineOperation('GET /passengers', ['coordinator'], listPassengers),
  defineOperation('POST /passengers', ['coordinator'], createPassenger, 201),
  defineOperation('GET /passengers/*', ['coordinator'], ({ state, id }) =>
    describePassenger(state, findById(state.passengers, id)),
  ),
  defineOperation('PATCH /passengers/*', ['coordinator'], call =>
    updatePassenger(call, call.body),
  ),
  defineOperation(
    'DELETE /passengers/*',
    ['coordinator'],
    call => {
      updatePassenger(call, { active: false });
    },
    204,
  ),
  defineOperation('GET /passengers/*/photo', allRoles, getPhoto),
  defineOperation('PUT /passengers/*/photo', ['coordinator'], replacePhoto),
  defineOperation('POST /passengers/*/qr-token', ['coordinator'], call =>
    updatePassenger(call, { qrToken: createQrToken() }),
  ),
  defineOperation('PUT /passengers/*/nfc-uid', ['coordinator'], bindNfcUid),
  defineOperation('DELETE /passengers/*/nfc-uid', ['coordinator'], call =>
    updatePassenger(call, { nfcUid: undefined }),
  ),
  defineOperation('PUT /passengers/*/face', ['coordinator'], enrolFace),
  defineOperation('DELETE /passengers/*/face', ['coordinator'], call =>
    updatePassenger(call, { faceEnrolled: false, faceConsent: undefined }),
  ),
  defineOperation('POST /faces/match', ['driver'], matchFace),
];
