import { fireEvent, screen } from '@testing-library/react-native';

import { clearDrafts } from '@/features/addBook/addBookDraft';

import { enterSearchText, pressButton } from '../support/interactions';
import { launchTab } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

let device: TestDevice;

beforeEach(async () => {
  clearDrafts();
  device = new TestDevice();
  await launchTab(device, 'Search');
  enterSearchText('Orchard');
  await pressButton('Add it yourself');
});

function enterAuthor(author: string) {
  fireEvent.changeText(screen.getByLabelText('Author'), author);
}

test('adds the searched title as read', async () => {
  enterAuthor(' Mara Quill ');

  await pressButton('Add book');
  await screen.findByText('Added “Orchard” to Read');
  await device.waitUntilIdle();

  expect(device.api.getRequests('post /books').map(({ body }) => body)).toEqual([
    { title: 'Orchard', author: 'Mara Quill', category: 'fiction' },
  ]);
  expect(device.account.getRecords('orchard').history?.kind).toBe('read');
  expect(screen.getByLabelText('Orchard by Mara Quill, Read')).toBeOnTheScreen();
});

test('saves a non-fiction book for later', async () => {
  enterAuthor('Mara Quill');
  fireEvent.press(screen.getByRole('radio', { name: 'Non-fiction' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Saved' }));

  await pressButton('Add book');
  await screen.findByText('Added “Orchard” to Saved');
  await device.waitUntilIdle();

  expect(device.api.books.at(-1)?.is_fiction).toBe(false);
  expect(device.account.listBookIds('saved')).toEqual(['orchard']);
});

test('blank fields show their errors and send nothing', async () => {
  fireEvent.changeText(screen.getByLabelText('Title'), '  ');

  await pressButton('Add book');

  expect(await screen.findByText("Enter the book's title.")).toBeOnTheScreen();
  expect(screen.getByText("Enter the author's name.")).toBeOnTheScreen();
  expect(device.api.getRequests('post /books')).toEqual([]);
});

test('offline it shows the failure and keeps the input', async () => {
  enterAuthor('Mara Quill');
  device.setOnline(false);

  await pressButton('Add book');

  expect(await screen.findByText(/^Can't reach Tercet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Author')).toHaveDisplayValue('Mara Quill');
});

test('reopening the sheet restores the input', async () => {
  enterAuthor('Mara Quill');
  await pressButton('Close');

  await pressButton('Add it yourself');

  expect(screen.getByLabelText('Author')).toHaveDisplayValue('Mara Quill');
});

test('the book is still added when the sheet closes during the request', async () => {
  const releaseResponses = device.api.holdResponses('post /books');
  enterAuthor('Mara Quill');
  await pressButton('Add book');
  await pressButton('Close');

  releaseResponses();
  await screen.findByText('Added “Orchard” to Read');
  await device.waitUntilIdle();

  expect(screen.getByLabelText('Orchard by Mara Quill, Read')).toBeOnTheScreen();
});
