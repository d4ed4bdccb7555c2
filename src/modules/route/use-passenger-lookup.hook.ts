import { useMemo } from 'react';
import type { Passenger } from '../../core/api.generated';
import { usePassengers } from '../passenger';

export type PassengerLookup = (passengerIds: string[]) => Passenger[];

/** The lookup leaves out unknown ids, and so returns nobody until the passengers have loaded. */
export function usePassengerLookup(): PassengerLookup {
  const { data: passengers } = usePassengers();
  return useMemo(() => {
    const passengerById = new Map(
      passengers?.map(passenger => [passenger.id, passenger]),
    );
    return passengerIds =>
      passengerIds.flatMap(id => passengerById.get(id) ?? []);
  }, [passengers]);
}
