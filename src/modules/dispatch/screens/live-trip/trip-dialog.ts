import type { PassengerWithRecord } from '../../../../shared/domain/trip-passengers';

export interface NamedPassenger {
  id: string;
  name: string;
}

/** The sheet that is open over the live trip. */
export type TripDialog =
  | { kind: 'menu' | 'addition' }
  | { kind: 'passengerMenu'; passenger: PassengerWithRecord }
  | { kind: 'move' | 'stopChoice' | 'closure'; passenger: NamedPassenger };
