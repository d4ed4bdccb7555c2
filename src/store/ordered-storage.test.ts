import AsyncStorage from '@react-native-async-storage/async-storage';
import { createOrderedStorage } from './ordered-storage';

afterEach(() => jest.restoreAllMocks());

test('a slow write does not replace a later one', async () => {
  const storage = createOrderedStorage();
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockImplementationOnce(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve));
      await AsyncStorage.setMany({ [key]: value });
    });

  await Promise.all([
    storage.setItem('state', 'older'),
    storage.setItem('state', 'newer'),
  ]);

  expect(await storage.getItem('state')).toBe('newer');
});

test('a failed write does not block the next one', async () => {
  const storage = createOrderedStorage();
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(storage.setItem('state', 'first')).rejects.toThrow('disk full');
  await storage.setItem('state', 'second');

  expect(await storage.getItem('state')).toBe('second');
});
