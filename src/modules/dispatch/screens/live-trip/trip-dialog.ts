import type { Rider } from '../../../../shared/domain/rider';

export interface NamedPassenger {
  id: string;
  name: string;
}

/** The sheet that is open over the live trip. */
export type TripDialog =
  | { kind: 'menu' | 'addition' }
  | { kind: 'riderMenu'; rider: Rider }
  | { kind: 'move' | 'stopChoice' | 'closure'; passenger: NamedPassenger };
