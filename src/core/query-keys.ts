/**
 * The first element of every query key. A module extends a key with its own
 * parameters; any module may invalidate by the prefix.
 */
export const queryKeys = {
  addresses: ['addresses'],
  currentUser: ['currentUser'],
  familyStatus: ['familyStatus'],
  notices: ['notices'],
  organisation: ['organisation'],
  passengers: ['passengers'],
  photos: ['photos'],
  routes: ['routes'],
  /** Trips, their lists, records and the board. */
  trips: ['trips'],
  users: ['users'],
} as const;
