import { Buffer } from 'buffer';
import type { TagEvent } from 'react-native-nfc-manager';

/** Only Android sets `techTypes`. */
const ANDROID_ISO_15693 = 'android.nfc.tech.NfcV';

/** Returns the same upper-case hexadecimal UID for a card on both systems. */
export function getUid(tag: TagEvent | null): string {
  if (!tag?.id) {
    throw new Error('The NFC tag has no id');
  }
  const bytes = Buffer.from(tag.id, 'hex');
  // Android reports an ISO 15693 UID with its least significant byte first.
  if (tag.techTypes?.includes(ANDROID_ISO_15693)) {
    bytes.reverse();
  }
  return bytes.toString('hex').toUpperCase();
}
