import type { Passenger } from '../../../../core/api.generated';

/** The one sheet or picker that is open over the editor. */
export type EditorDialog =
  | { kind: 'menu' | 'details' | 'schedule' | 'conflict' }
  | { kind: 'stopSource' | 'homes' | 'newPlace' }
  | { kind: 'stop' | 'stopPlace' | 'stopPassengers'; stopId: string }
  /** Asks for the home of `passenger`, then for those of `remaining`. */
  | { kind: 'unlocatedHome'; passenger: Passenger; remaining: Passenger[] };

export type OpenDialog = (dialog: EditorDialog | undefined) => void;
