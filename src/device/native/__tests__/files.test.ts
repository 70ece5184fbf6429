import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { nativeFiles } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  CachesDirectoryPath: '/Caches',
  appendFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const library = fs as any;
const BYTES = new Uint8Array(3);

beforeEach(() => {
  library.mkdir.mockResolvedValue();
  library.getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
});

// The errors are those in the library's native sources.
test.each([
  ['android', 'write', 'writeFile', 'RNFS', 'write failed: ENOSPC'],
  ['ios', 'write', 'mkdir', 'NSCocoaErrorDomain:640', '空き領域がありません'],
  ['ios', 'write', 'writeFile', 'ENOENT', 'ENOENT: no such file or directory'],
  ['ios', 'append', 'appendFile', 'RNFS:0', 'The operation failed.'],
])(
  'a full disk on %s is named when %s fails in %s',
  async (os, operation, call, code, message) => {
    jest.replaceProperty(Platform, 'OS', os as any);
    library.getFSInfo.mockResolvedValue({ freeSpace: 4096 });
    library[call].mockRejectedValue({ code, message });

    await expect(
      nativeFiles[operation]('photos/a.jpg', BYTES),
    ).rejects.toMatchObject({ reason: 'storageFull' });
  },
);

test('with room on the disk, a failed write is not blamed on it', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  library.writeFile.mockRejectedValue({ code: 'ENOENT' });

  await expect(nativeFiles.write('photos/a.jpg', BYTES)).rejects.toMatchObject({
    reason: 'storageFailed',
  });
});

test('removing succeeds exactly when the file is gone', async () => {
  library.unlink.mockRejectedValue(new Error('File does not exist'));
  library.exists.mockResolvedValue(false);
  await expect(nativeFiles.remove('photos/a.jpg')).resolves.toBeUndefined();

  library.unlink.mockResolvedValue(null);
  library.exists.mockResolvedValue(true);
  await expect(nativeFiles.clear('photos')).rejects.toThrow(
    '/Documents/photos',
  );
});

test('only a file that exists is offered for upload, by its encoded address', async () => {
  library.exists.mockImplementation(
    async path => path === '/Caches/scratch/京 #1.wav',
  );

  expect(
    await nativeFiles.asUpload('scratch/京 #1.wav', 'audio/wav'),
  ).toMatchObject({
    uri: 'file:///Caches/scratch/%E4%BA%AC%20%231.wav',
  });
  await expect(
    nativeFiles.asUpload('photos/gone.jpg', 'image/jpeg'),
  ).rejects.toMatchObject({ reason: 'storageFailed' });
});
