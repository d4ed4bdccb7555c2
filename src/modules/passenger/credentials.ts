import type { Passenger } from '../../core/api.generated';
import type { IconName } from '../../shared/components';

type Credential = 'qr' | 'nfc' | 'face';

export const credentialIcons: Record<Credential, IconName> = {
  qr: 'qr-code',
  nfc: 'radio-outline',
  face: 'happy',
};

export function listCredentials(passenger: Passenger): Credential[] {
  const credentials: Credential[] = ['qr'];
  if (passenger.nfcUid) {
    credentials.push('nfc');
  }
  if (passenger.faceEnrolled) {
    credentials.push('face');
  }
  return credentials;
}
