import { pick } from '@react-native-documents/picker';
import { Share } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import FileShare from 'react-native-share';

import { pickCsvFile } from '@/platform/phone/pickCsvFile';
import { shareFile, shareText } from '@/platform/phone/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { writeFile: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

test("shareText opens React Native's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('Rebecca by Daphne du Maurier');

  expect(share).toHaveBeenCalledWith({ message: 'Rebecca by Daphne du Maurier' });
});

test('shareFile shares the contents as a file in the cache', async () => {
  await shareFile({ name: 'my library.csv', mimeType: 'text/csv', contents: 'Title\nÉmile' });

  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/my library.csv', 'Title\nÉmile');
  expect(FileShare.open).toHaveBeenCalledWith({
    url: 'file:///cache/my%20library.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

describe('pickCsvFile', () => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(Uint8Array.of(0xc9, 0x6d)));
    jest.mocked(pick).mockResolvedValue([{ name: 'a.csv', size: 12, uri: 'content://a' }] as never);
  });

  test('reports the size without reading the file', async () => {
    expect(await pickCsvFile()).toMatchObject({ name: 'a.csv', size: 12 });
    expect(fetch).not.toHaveBeenCalled();
  });

  test('reads the undecoded bytes of the picked URI on request', async () => {
    const contents = await (await pickCsvFile())!.read();

    expect(fetch).toHaveBeenCalledWith('content://a');
    expect([...new Uint8Array(contents)]).toEqual([0xc9, 0x6d]);
  });

  test('returns null when the picker is closed', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickCsvFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    jest.mocked(pick).mockRejectedValue(new Error('No provider'));

    await expect(pickCsvFile()).rejects.toThrow('No provider');
  });
});
