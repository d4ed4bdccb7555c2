import type { Store } from '@reduxjs/toolkit';
import { classifyError } from '../../../core/api-error';
import { getRetryDelayMs } from '../../../core/backoff';
import type { RootState } from '../../../store/store';
import { findNextWrite, type TripWrite } from '../domain/trip-write';
import {
  sendingFailed,
  writeRefused,
  writeSent,
} from '../store/write-queue.slice';

interface WriteSenderOptions {
  store: Store<RootState>;
  /** The user whose token `send` carries. Nobody else's writes are sent. */
  userId: string;
  send: (write: TripWrite) => Promise<void>;
  onRefused: () => void;
}

export interface WriteSender {
  /** Skips the rest of the backoff delay. */
  retryNow: () => void;
  stop: () => void;
}

/** Sends the user's queue in order, with one request in flight, until it is stopped. */
export function startWriteSender({
  store,
  userId,
  send,
  onRefused,
}: WriteSenderOptions): WriteSender {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextWrite(): Promise<void> {
    if (isStopped || isSending || retryTimer !== undefined) {
      return;
    }
    const write = findNextWrite(
      store
        .getState()
        .writeQueue.writes.filter(queued => queued.userId === userId),
    );
    if (!write) {
      return;
    }
    isSending = true;
    try {
      await send(write);
      failureCount = 0;
      store.dispatch(writeSent(write));
    } catch (error) {
      handleFailure(write, error);
    }
    isSending = false;
    void sendNextWrite();
  }

  function handleFailure(write: TripWrite, error: unknown): void {
    const failure = classifyError(error);
    if (failure.kind === 'refused') {
      const { clientId } = write.body;
      store.dispatch(writeRefused({ clientId, code: failure.body.code }));
      onRefused();
    } else if (failure.kind === 'unauthenticated') {
      stop();
    } else if (!isStopped) {
      retryTimer = setTimeout(retryNow, getRetryDelayMs(failureCount++));
      store.dispatch(sendingFailed());
    }
  }

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendNextWrite();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  }

  const unsubscribe = store.subscribe(sendNextWrite);
  void sendNextWrite();
  return { retryNow, stop };
}
