import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';
import type { NfcSession } from './nfc-session';
import { getUid } from './uid';

/** A tag session, because an NDEF session has no UID. Consecutive reads share one system sheet. */
export function createIosNfcSession(): NfcSession {
  let isOpen = false;

  async function openSession(prompt: string): Promise<void> {
    await NfcManager.requestTechnology([NfcTech.NfcA, NfcTech.NfcV], {
      alertMessage: prompt,
    });
    isOpen = true;
  }

  async function restartPolling(prompt: string): Promise<void> {
    try {
      await NfcManager.setAlertMessageIOS(prompt);
      await NfcManager.restartTechnologyRequestIOS();
    } catch (error) {
      isOpen = false;
      // iOS ends a session after 60 s, also in the middle of a series of cards.
      throw error instanceof NfcError.UserCancel
        ? error
        : new NfcError.SessionInvalidated();
    }
  }

  return {
    waitForUid: async prompt => {
      await (isOpen ? restartPolling(prompt) : openSession(prompt));
      return getUid(await NfcManager.getTag({ readNdef: false }));
    },
    close: async () => {
      await NfcManager.cancelTechnologyRequest();
      isOpen = false;
    },
    // The system sheet covers the result.
    closeDelayMs: 0,
  };
}
