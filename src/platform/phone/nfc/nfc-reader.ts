import NfcManager, { NfcError } from 'react-native-nfc-manager';
import type { NfcAvailability, NfcReader } from '../../nfc';
import type { NfcSession } from './nfc-session';

/** A session closes when no read follows a card within this time. */
const IDLE_TIMEOUT_MS = 2_000;

// iOS refuses a new session for a few seconds after the previous one closes.
const RETRY_DELAY_MS = 500;
const MAX_ATTEMPT_COUNT = 12;

function isTransient(error: unknown): boolean {
  return (
    error instanceof NfcError.SystemBusy ||
    error instanceof NfcError.Unexpected ||
    error instanceof NfcError.SessionInvalidated
  );
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout
  );
}

async function getAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) {
    return 'unsupported';
  }
  await NfcManager.start();
  return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
}

export function createNfcReader(session: NfcSession): NfcReader {
  let pendingRead: AbortController | undefined;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  let closing = Promise.resolve();

  function closeSession(): void {
    closing = closing.then(session.close).catch(console.warn);
  }

  function scheduleClose(delayMs: number): void {
    clearTimeout(closeTimer);
    closeTimer = setTimeout(closeSession, delayMs);
  }

  async function readWithRetries(
    prompt: string,
    signal: AbortSignal,
  ): Promise<string | null> {
    await closing;
    for (let attemptCount = 1; !signal.aborted; attemptCount++) {
      try {
        return await session.waitForUid(prompt);
      } catch (error) {
        if (signal.aborted || isCancellation(error)) {
          return null;
        }
        if (!isTransient(error) || attemptCount === MAX_ATTEMPT_COUNT) {
          throw error;
        }
      }
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
    return null;
  }

  function abortPendingRead(): void {
    if (pendingRead) {
      pendingRead.abort();
      pendingRead = undefined;
      closeSession();
    }
  }

  return {
    getAvailability,
    readUid: async prompt => {
      abortPendingRead();
      clearTimeout(closeTimer);
      const read = new AbortController();
      pendingRead = read;
      try {
        return await readWithRetries(prompt, read.signal);
      } finally {
        if (pendingRead === read) {
          pendingRead = undefined;
          scheduleClose(IDLE_TIMEOUT_MS);
        }
      }
    },
    cancelRead: async () => {
      if (pendingRead) {
        abortPendingRead();
      } else {
        // A caller that reads a series cancels just before each read, which keeps the session.
        scheduleClose(session.closeDelayMs);
      }
    },
    openSettings: async () => {
      await NfcManager.goToNfcSetting();
    },
  };
}
