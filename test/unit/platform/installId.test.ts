import { getFirstInstallTime } from 'react-native-device-info';

import { getInstallId } from '@/platform/phone/installId';

jest.mock('react-native-device-info', () => ({
  getUniqueId: () => Promise.resolve('device-1'),
  getFirstInstallTime: jest.fn(() => Promise.resolve(1_700_000_000_000)),
}));

test('is the SHA-256 hash of the device id and the install time', async () => {
  expect(await getInstallId()).toBe(
    '32bca6804e8212d7077be3003c028081abc427ca577f32bc1634dc86c2512aa3',
  );
});

test('changes after a reinstall', async () => {
  const firstInstallId = await getInstallId();
  jest.mocked(getFirstInstallTime).mockResolvedValueOnce(1_800_000_000_000);

  expect(await getInstallId()).not.toBe(firstInstallId);
});
