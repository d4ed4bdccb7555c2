import type { NfcReader } from '../../src/platform/nfc';
import type { DeviceController } from './device-controller';

export function createNfcReader(controller: DeviceController): NfcReader {
  function waitForCard(): Promise<string | null> {
    return new Promise((resolve, reject) => {
      const unsubscribe = controller.subscribeToInput(input => {
        if (input.type === 'nfcCard') {
          resolve(input.uid);
        } else if (input.type === 'nfcCancellation') {
          resolve(null);
        } else if (input.type === 'nfcError') {
          reject(new Error('The stand-in NFC reader failed'));
        } else {
          return;
        }
        unsubscribe();
        controller.setState({ isReadingNfc: false });
      });
      controller.setState({ isReadingNfc: true });
    });
  }

  return {
    getAvailability: async () => controller.getState().nfcAvailability,
    readUid: async () => {
      const { nfcAvailability, isReadingNfc } = controller.getState();
      if (nfcAvailability !== 'enabled') {
        throw new Error(`readUid requires NFC, which is ${nfcAvailability}`);
      }
      if (isReadingNfc) {
        throw new Error('readUid was called while another read is pending');
      }
      return waitForCard();
    },
    cancelRead: async () => controller.sendInput({ type: 'nfcCancellation' }),
    openSettings: async () => controller.appendToLog('openedSettings', 'nfc'),
  };
}
