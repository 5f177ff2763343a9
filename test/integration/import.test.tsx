import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ImportReport } from '@/api/generated/schema';
import type { PickedFile } from '@/platform/services';

import { FakeApiError } from '../support/fakeRoutes';
import { pressAndSettle } from '../support/interactions';
import { launchTab } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

const REPORT: ImportReport = {
  row_count: 3,
  matched_count: 1,
  added_count: 1,
  matched: [{ row_number: 2, title: 'Dune', authors: ['Frank Herbert'] }],
  added: [{ row_number: 3, title: 'Diary', authors: ['Example Author'] }],
  skipped: [{ row_number: 4, title: 'Jane Eyre', reason: 'Its shelf is unknown.' }],
  warnings: [{ row_number: 3, title: 'Diary', reason: 'Its finish date is in the future.' }],
};

function createFile(fields: Partial<PickedFile> = {}): PickedFile {
  const read = jest.fn(() => Promise.resolve(new ArrayBuffer(12)));
  return { name: 'books.csv', size: 12, read, ...fields };
}

async function openImport(file: PickedFile | null = createFile(), report = REPORT) {
  const pickCsvFile = () => Promise.resolve(file);
  const device = new TestDevice({ historyCount: 0, services: { pickCsvFile } });
  device.api.setHandler('post /imports', ({ query, account }) => {
    if (query?.dry_run === 'false') account.putRecord('history', 'dune', { source: 'import' });
    return report;
  });
  await launchTab(device, 'Library');
  await pressAndSettle(device, 'Import your books');
  return device;
}

test('the instructions follow the chosen service', async () => {
  await openImport();

  fireEvent.press(screen.getByRole('tab', { name: 'StoryGraph' }));

  expect(screen.getByText(/Export StoryGraph Library/)).toBeOnTheScreen();
});

test('choosing a file previews it without importing', async () => {
  const device = await openImport();

  await pressAndSettle(device, 'Choose a file');

  expect(screen.getByRole('heading', { name: '2 books to add' })).toBeOnTheScreen();
  expect(screen.getByText('Frank Herbert')).toBeOnTheScreen();
  expect(device.account.listBookIds('history')).toEqual([]);
});

test.each([
  ['Your own 1', 'Example Author'],
  ['Skipped 1', 'Its shelf is unknown.'],
  ['Warnings 1', 'Its finish date is in the future.'],
])('the preview tab %s lists its rows', async (name, expectedText) => {
  const device = await openImport();
  await pressAndSettle(device, 'Choose a file');

  fireEvent.press(screen.getByRole('tab', { name }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the preview of 20,000 rows renders only the first ones', async () => {
  const added = Array.from({ length: 20_000 }, (_, index) => ({
    row_number: index + 2,
    title: `Diary ${index}`,
    authors: ['Example Author'],
  }));
  const report = { ...REPORT, matched: [], matched_count: 0, added, added_count: 20_000 };
  const device = await openImport(createFile(), report);

  await pressAndSettle(device, 'Choose a file');

  expect(screen.getByRole('button', { name: 'Import 20,000 books' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^Diary \d+$/).length).toBeLessThan(50);
});

test('a confirmed import leads to the Read list with its books', async () => {
  const device = await openImport();
  await pressAndSettle(device, 'Choose a file');

  await pressAndSettle(device, 'Import 2 books');
  expect(screen.getByRole('heading', { name: '2 books added' })).toBeOnTheScreen();
  await pressAndSettle(device, 'Open Library');

  expect(screen.getByRole('tab', { name: 'Read 1' })).toBeSelected();
  expect(screen.getByRole('button', { name: /^Dune by/ })).toBeOnTheScreen();
});

test('closing the picker changes nothing', async () => {
  const device = await openImport(null);

  await pressAndSettle(device, 'Choose a file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a file over 10 MB is refused before it is read', async () => {
  const file = createFile({ size: MAX_FILE_BYTES + 1 });
  const device = await openImport(file);

  await pressAndSettle(device, 'Choose a file');

  expect(screen.getByRole('alert')).toHaveTextContent(/over the limit of 10 MB/);
  expect(file.read).not.toHaveBeenCalled();
});

test('a file over 10 MB of unreported size is refused before it is uploaded', async () => {
  const read = () => Promise.resolve(new ArrayBuffer(MAX_FILE_BYTES + 1));
  const device = await openImport(createFile({ size: null, read }));

  await pressAndSettle(device, 'Choose a file');

  expect(screen.getByRole('alert')).toHaveTextContent(/over the limit of 10 MB/);
  expect(device.api.getRequests('post /imports')).toEqual([]);
});

test('a file that cannot be read is reported', async () => {
  const device = await openImport(createFile({ read: () => Promise.reject(new Error('ENOENT')) }));

  await pressAndSettle(device, 'Choose a file');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't open that file/);
});

test.each([
  [400, 'invalid_file', 'This file has no title column.'],
  [413, 'file_too_large', 'This file is over the limit of 20,000 rows.'],
])("a %i %s shows the server's message and no Retry", async (status, code, message) => {
  const device = await openImport();
  device.api.setHandler('post /imports', () => {
    throw new FakeApiError(status, code, message);
  });

  await pressAndSettle(device, 'Choose a file');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('Retry previews the same file after a timeout', async () => {
  const device = await openImport();
  device.api.failNextRequest('post /imports', 'timeout');
  await pressAndSettle(device, 'Choose a file');

  await pressAndSettle(device, 'Retry');

  expect(screen.getByRole('heading', { name: '2 books to add' })).toBeOnTheScreen();
});

test('a failed import keeps its preview for another attempt', async () => {
  const device = await openImport();
  await pressAndSettle(device, 'Choose a file');
  device.api.failNextRequest('post /imports', { status: 503, code: 'database_unavailable' });

  await pressAndSettle(device, 'Import 2 books');

  expect(screen.getByRole('alert')).toHaveTextContent(/unavailable right now/);
  expect(screen.getByRole('button', { name: 'Import 2 books' })).toBeEnabled();
});

test('an import that fails after the reader left is reported in a toast', async () => {
  const device = await openImport();
  await pressAndSettle(device, 'Choose a file');
  device.api.failNextRequest('post /imports', { status: 503, code: 'database_unavailable' });
  const releaseResponse = device.api.holdResponses('post /imports');
  fireEvent.press(screen.getByRole('button', { name: 'Import 2 books' }));
  await screen.findByRole('heading', { name: 'Adding your books' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  act(releaseResponse);
  await device.waitUntilIdle();

  expect(screen.getByText(/^Couldn't import/)).toBeOnTheScreen();
});
