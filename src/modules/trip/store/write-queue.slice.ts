import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../../core/api.generated';
import { removeCredential, type TripWrite } from '../domain/trip-write';

/** It holds every user's writes, and survives sign-out. */
interface WriteQueueState {
  /** Oldest first. A refused Start stays here with its `refusalCode`. */
  writes: TripWrite[];
  /** Dropped from the queue, and shown until the driver acknowledges them. */
  refusedWrites: TripWrite[];
}

const initialState: WriteQueueState = { writes: [], refusedWrites: [] };

const excludeWrite = (writes: TripWrite[], clientId: string): TripWrite[] =>
  writes.filter(write => write.body.clientId !== clientId);

const findWrite = (
  writes: TripWrite[],
  clientId: string,
): TripWrite | undefined =>
  writes.find(write => write.body.clientId === clientId);

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writeQueued: (state, { payload: write }: PayloadAction<TripWrite>) => {
      state.writes.push(write);
    },
    writeSent: (state, { payload: write }: PayloadAction<TripWrite>) => {
      state.writes = excludeWrite(state.writes, write.body.clientId);
    },
    sendingFailed: state => {
      for (const write of state.writes) {
        write.isDelayed = true;
      }
    },
    writeRefused: (
      state,
      { payload }: PayloadAction<{ clientId: string; code: ErrorCode }>,
    ) => {
      const write = findWrite(state.writes, payload.clientId);
      if (!write) {
        return;
      }
      write.refusalCode = payload.code;
      if (write.kind !== 'start') {
        state.writes = excludeWrite(state.writes, payload.clientId);
        state.refusedWrites.push(removeCredential(write));
      }
    },
    startRetried: (state, { payload: clientId }: PayloadAction<string>) => {
      delete findWrite(state.writes, clientId)?.refusalCode;
    },
    /** Releases the trip's events, which the server then stores as refused for the coordinator. */
    startAbandoned: (state, { payload: clientId }: PayloadAction<string>) => {
      state.writes = excludeWrite(state.writes, clientId);
    },
    refusalAcknowledged: (
      state,
      { payload: clientId }: PayloadAction<string>,
    ) => {
      state.refusedWrites = excludeWrite(state.refusedWrites, clientId);
    },
  },
});

export const {
  refusalAcknowledged,
  sendingFailed,
  startAbandoned,
  startRetried,
  writeQueued,
  writeRefused,
  writeSent,
} = writeQueueSlice.actions;
