import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type {
  FamilyPassenger,
  FamilyRide,
  FamilyStatus,
} from '../../../../core/api.generated';
import { useCallPhone, useNow, useToday } from '../../../../shared/hooks';
import {
  expireEta,
  findCurrentRide,
  getRideState,
} from '../../domain/ride-state';
import { useFamilyStatus } from '../../family.queries';
import { rideAppearances } from '../../ride-text';

const AGE_REFRESH_INTERVAL_MS = 5_000;

export interface StatusViewModel {
  query: UseQueryResult<FamilyStatus>;
  date: string;
  now: number;
  passengers: FamilyPassenger[];
  /** The selected passenger. Undefined while loading and without a linked passenger. */
  passenger: FamilyPassenger | undefined;
  ride: FamilyRide | undefined;
  /** Whether the ride went wrong, which makes calling the centre the main action. */
  needsAttention: boolean;
  selectPassenger: (passengerId: string) => void;
  /** Undefined when the centre has no phone number. */
  callCentre: (() => void) | undefined;
}

export function useStatusViewModel(): StatusViewModel {
  const query = useFamilyStatus();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const today = useToday();
  const callPhone = useCallPhone();
  const [selectedId, selectPassenger] = useState<string>();

  const passengers = (query.data?.passengers ?? []).map(linked => ({
    ...linked,
    rides: linked.rides.map(ride => expireEta(ride, query.dataUpdatedAt, now)),
  }));
  const passenger =
    passengers.find(({ id }) => id === selectedId) ?? passengers[0];
  const ride = passenger && findCurrentRide(passenger.rides);
  const tone = ride && rideAppearances[getRideState(ride)].tone;
  const centrePhone = query.data?.centrePhone;
  return {
    query,
    date: query.data?.date ?? today,
    now,
    passengers,
    passenger,
    ride,
    needsAttention: tone === 'danger' || tone === 'warning',
    selectPassenger,
    callCentre: centrePhone ? () => callPhone(centrePhone) : undefined,
  };
}
