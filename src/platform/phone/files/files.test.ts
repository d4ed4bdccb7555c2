import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { storedFiles } from '../../../../dev/jest/fake-blob-util';
import { files } from './files';
import { photoCache } from './photo-cache';

jest.mock('react-native-blob-util', () => ({
  fs: require('../../../../dev/jest/fake-blob-util').fs,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

function shareCsv(name) {
  return files.shareFile(
    { name, mimeType: 'text/csv', base64Content: name },
    'Subject',
  );
}

function pickCsv(content) {
  storedFiles.set('/cache/a copy', content);
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'list.csv', type: null },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/a%20copy' },
  ]);
  return files.pickSpreadsheet();
}

beforeEach(() => storedFiles.clear());

test('an export with spaces and accents in its name is shared by an encoded URI', async () => {
  await shareCsv('Ruta Núñez.csv');

  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/temporary/export/Ruta%20N%C3%BA%C3%B1ez.csv',
  );
});

test('only the latest export stays on the phone', async () => {
  await shareCsv('first.csv');
  await shareCsv('second.csv');

  expect([...storedFiles.values()]).toEqual(['second.csv']);
});

test('only the latest import stays on the phone', async () => {
  await pickCsv('first');
  await pickCsv('second');

  expect([...storedFiles.values()]).toEqual(['second']);
});

test('a picked file keeps its name and always has a type', async () => {
  expect(await pickCsv('rows')).toMatchObject({
    name: 'list.csv',
    mimeType: 'application/octet-stream',
  });
});

test('a cancelled picker resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickSpreadsheet()).toBeNull();
});

test('deleting the temporary files and the photos leaves nothing', async () => {
  await shareCsv('trips.csv');
  await pickCsv('rows');
  await photoCache.savePhoto('rosa', 'jpeg');

  await files.deleteTemporaryFiles();
  await photoCache.clearPhotos();

  expect(storedFiles.size).toBe(0);
});

test('clearing an empty photo cache succeeds', async () => {
  await expect(photoCache.clearPhotos()).resolves.toBeUndefined();
});

test('a photo has a URI only after it is saved', async () => {
  expect(await photoCache.getUri('rosa')).toBeNull();

  const uri = await photoCache.savePhoto('rosa', 'jpeg');

  expect(await photoCache.getUri('rosa')).toBe(uri);
});
