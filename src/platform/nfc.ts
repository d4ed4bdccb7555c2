export type NfcAvailability = 'enabled' | 'disabled' | 'unsupported';

export interface NfcReader {
  getAvailability: () => Promise<NfcAvailability>;
  /**
   * Waits for one card and resolves to its UID as upper-case hexadecimal, or
   * to null when the read is cancelled. Rejects on a reader error.
   * `prompt` is the text of the iOS system sheet.
   */
  readUid: (prompt: string) => Promise<string | null>;
  cancelRead: () => Promise<void>;
  openSettings: () => Promise<void>;
}
