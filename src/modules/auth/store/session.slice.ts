import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CurrentUser } from '../../../core/api.generated';

/** The user is persisted so that the app opens without a network. The token is in the keychain. */
interface SessionState {
  user: CurrentUser | null;
}

const initialState: SessionState = { user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    currentUserLoaded: (_, action: PayloadAction<CurrentUser>) => ({
      user: action.payload,
    }),
    /** Other slices erase their cached server data on this action. */
    signedOut: () => initialState,
  },
});

export const { currentUserLoaded, signedOut } = sessionSlice.actions;
