import { getUid } from './uid';

test('an ISO 15693 card has the same UID on Android and iOS', () => {
  const androidTag = {
    id: 'AD3C117E000104E0',
    techTypes: ['android.nfc.tech.NfcV'],
  };
  const iosTag = { id: 'E00401007E113CAD', tech: 'iso15693' };

  expect(getUid(androidTag)).toBe('E00401007E113CAD');
  expect(getUid(iosTag)).toBe('E00401007E113CAD');
});

test('an ISO 14443 UID keeps its byte order and becomes upper case', () => {
  const tag = { id: '04a1b2c3d4e5f6', techTypes: ['android.nfc.tech.NfcA'] };

  expect(getUid(tag)).toBe('04A1B2C3D4E5F6');
});

test('a tag without an id is an error', () => {
  expect(() => getUid({})).toThrow('no id');
});
