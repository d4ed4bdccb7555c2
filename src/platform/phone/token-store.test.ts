import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { tokenStore } from './token-store';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test.each([
  [false, null],
  [{ username: 'token', password: 'secret' }, 'secret'],
])('the keychain result %j is read as %j', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await tokenStore.readToken()).toBe(expected);
});

test('a token that the keychain does not store is an error', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStore.saveToken('secret')).rejects.toThrow('failed');
});
