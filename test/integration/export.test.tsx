import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchTab } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

function openSettings() {
  return launchTab(new TestDevice({ historyCount: 0 }), 'Settings');
}

function exportCsv() {
  fireEvent.press(screen.getByRole('button', { name: 'Export Library as CSV' }));
}

test('the CSV is shared with a byte order mark', async () => {
  const device = await openSettings();

  exportCsv();
  await device.waitUntilIdle();

  expect(device.services.shareFile).toHaveBeenCalledWith({
    name: expect.stringMatching(/^tercet-\d{4}-\d\d-\d\d\.csv$/),
    mimeType: 'text/csv',
    contents: '\uFEFFTitle,Author\n',
  });
});

test('the JSON is shared unchanged', async () => {
  const device = await openSettings();

  fireEvent.press(screen.getByRole('button', { name: 'Export everything as JSON' }));
  await device.waitUntilIdle();

  expect(device.services.shareFile).toHaveBeenCalledWith({
    name: expect.stringMatching(/\.json$/),
    mimeType: 'application/json',
    contents: '{"history":[]}',
  });
});

test('the row shows progress until the file arrives', async () => {
  const device = await openSettings();
  const releaseResponse = device.api.holdResponses('get /export');

  exportCsv();
  expect(await screen.findByText('Preparing your file…')).toBeOnTheScreen();
  act(releaseResponse);
  await device.waitUntilIdle();

  expect(screen.queryByText('Preparing your file…')).not.toBeOnTheScreen();
});

test('an export without a network is reported and shares nothing', async () => {
  const device = await openSettings();
  device.setOnline(false);

  exportCsv();
  await device.waitUntilIdle();

  expect(screen.getByText(/^Couldn't export\. Can't reach Tercet/)).toBeOnTheScreen();
  expect(device.services.shareFile).not.toHaveBeenCalled();
});

test('a share sheet that fails to open is reported', async () => {
  const device = await openSettings();
  jest.mocked(device.services.shareFile).mockRejectedValue(new Error('ENOSPC'));

  exportCsv();
  await device.waitUntilIdle();

  expect(screen.getByText(/^Couldn't export/)).toBeOnTheScreen();
});
