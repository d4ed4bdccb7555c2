import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

/**
 * AsyncStorage with one write in flight. On Android, concurrent writes run on a
 * thread pool, where an older state could commit last and erase a queued event.
 */
export function createOrderedStorage(): Storage {
  let previousWrite: Promise<unknown> = Promise.resolve();
  return {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    setItem: (key: string, value: string) => {
      const write = previousWrite.then(() => AsyncStorage.setItem(key, value));
      // The caller of `write` handles its failure, which must not block later writes.
      previousWrite = write.catch(() => undefined);
      return write;
    },
  };
}
