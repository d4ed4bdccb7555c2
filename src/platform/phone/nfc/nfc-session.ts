/** The system's reader. It stays open between reads, until `close`. */
export interface NfcSession {
  /** Opens the session if necessary. Rejects with an `NfcError`. */
  waitForUid: (prompt: string) => Promise<string>;
  /** Rejects a pending `waitForUid` with `NfcError.UserCancel`. */
  close: () => Promise<void>;
  /** How long to stay open after the caller has finished reading. */
  closeDelayMs: number;
}
