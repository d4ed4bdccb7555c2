import ImagePicker from 'react-native-image-crop-picker';
import { storedFiles } from '../../../../dev/jest/fake-blob-util';
import { pickSquareFromLibrary } from './square-photo';

jest.mock('react-native-blob-util', () => ({
  fs: require('../../../../dev/jest/fake-blob-util').fs,
}));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  clean: async () => undefined,
}));

test('the cropped photo moves to the temporary directory', async () => {
  storedFiles.set('/external/crop.jpg', 'jpeg');
  ImagePicker.openPicker.mockResolvedValue({
    path: 'file:///external/crop.jpg',
  });

  const photo = await pickSquareFromLibrary();

  expect([...storedFiles.keys()]).toEqual([`/cache/temporary/${photo.name}`]);
});

test('a cancelled picker resolves to null', async () => {
  ImagePicker.openPicker.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await pickSquareFromLibrary()).toBeNull();
});

test('a refused photo library rejects', async () => {
  const error = { code: 'E_NO_LIBRARY_PERMISSION' };
  ImagePicker.openPicker.mockRejectedValue(error);

  await expect(pickSquareFromLibrary()).rejects.toBe(error);
});
