import * as fs from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { nativeDocumentPicker } from '../documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => false,
  mkdir: async () => {},
  copyFile: jest.fn(async () => {}),
  moveFile: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { zip: 'zip' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

function picking(platform, response) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(pick).mockResolvedValueOnce([response]);
  return nativeDocumentPicker.pickZip();
}

test("Android copies from the file's provider only when asked", async () => {
  const uri = 'content://downloads/document/msf%3A17';
  const picked = await picking('android', { uri, size: null });
  expect(picked.bytes).toBeNull();
  expect(fs.copyFile).not.toHaveBeenCalled();
  await picked.saveAs('scratch/a.zip');
  expect(fs.copyFile).toHaveBeenCalledWith(uri, '/caches/scratch/a.zip');
});

test('the copy that iOS makes moves at once to where Erase all finds it', async () => {
  const uri = 'file:///tmp/Inbox/%E6%97%85%20100%25.zip';
  const picked = await picking('ios', { uri, size: 9 });
  expect(fs.moveFile).toHaveBeenLastCalledWith(
    '/tmp/Inbox/旅 100%.zip',
    '/caches/scratch/picked.zip',
  );
  await picked.saveAs('scratch/a.zip');
  expect(fs.moveFile).toHaveBeenLastCalledWith(
    '/caches/scratch/picked.zip',
    '/caches/scratch/a.zip',
  );
});

test('cancelling is no error, and any other rejection is', async () => {
  jest
    .mocked(pick)
    .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })
    .mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  expect(await nativeDocumentPicker.pickZip()).toBeNull();
  await expect(nativeDocumentPicker.pickZip()).rejects.toMatchObject({
    reason: 'storageFailed',
  });
});
