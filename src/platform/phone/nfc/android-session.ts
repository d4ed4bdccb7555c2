import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcEvents,
  type TagEvent,
} from 'react-native-nfc-manager';
import type { NfcSession } from './nfc-session';
import { getUid } from './uid';

// The flags are distinct bits, so their sum is their union.
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A +
  NfcAdapter.FLAG_READER_NFC_V +
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK;

/** Reader mode reports a UID without connecting to the card or pausing the activity. */
export function createAndroidNfcSession(): NfcSession {
  let isOpen = false;
  let rejectRead: ((error: Error) => void) | undefined;

  async function openSession(): Promise<void> {
    // Enabling reader mode again would read a card that is still in the field.
    if (!isOpen) {
      await NfcManager.registerTagEvent({
        isReaderModeEnabled: true,
        readerModeFlags: READER_MODE_FLAGS,
      });
      isOpen = true;
    }
  }

  function waitForTag(): Promise<TagEvent> {
    return new Promise((resolve, reject) => {
      rejectRead = reject;
      NfcManager.setEventListener(NfcEvents.DiscoverTag, resolve);
      openSession().catch(reject);
    });
  }

  return {
    waitForUid: async () => getUid(await waitForTag()),
    close: async () => {
      rejectRead?.(new NfcError.UserCancel());
      await NfcManager.unregisterTagEvent();
      isOpen = false;
    },
    // Outside reader mode, the system offers a card that is still in the field to other apps.
    closeDelayMs: 1_500,
  };
}
