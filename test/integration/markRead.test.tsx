import { act, fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import type { DatePickerProps } from '@/platform/services';

import { pressAndSettle, pressButton } from '../support/interactions';
import { launchBookDetail } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

const EXISTING_ENTRY = { kind: 'loved', rating: 5, finished_on: '2024-03-09' } as const;

let device: TestDevice;
let datePickerProps: DatePickerProps;

beforeEach(() => {
  function DatePicker(props: DatePickerProps) {
    datePickerProps = props;
    return null;
  }
  device = new TestDevice({ services: { DatePicker } });
});

async function openNewEntry() {
  await launchBookDetail(device, 'emma');
  await pressButton('Mark read');
}

async function openExistingEntry() {
  device.account.putRecord('history', 'emma', EXISTING_ENTRY);
  await launchBookDetail(device, 'emma');
  await pressButton('Finished Mar 9, 2024');
}

async function pickDate(date: string) {
  await pressButton(/^Finish date/);
  await act(() => Promise.resolve(datePickerProps.onChange(date)));
}

async function getEntry() {
  await screen.findByRole('button', { name: 'Find a copy' });
  await device.waitUntilIdle();
  return device.account.getRecords('emma').history;
}

test('a blank form marks the book read', async () => {
  await openNewEntry();

  await pressButton('Add to Read');

  expect(await getEntry()).toMatchObject({ kind: 'read', rating: null, finished_on: null });
});

test('stores the stars, Loved and the picked date', async () => {
  await openNewEntry();

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Loved it' }));
  await pickDate('2024-05-17');
  await pressButton('Add to Read');

  expect(await getEntry()).toMatchObject({ kind: 'loved', rating: 4, finished_on: '2024-05-17' });
});

test('the picker ends at the local date', async () => {
  await openNewEntry();

  await pressButton(/^Finish date/);

  expect(datePickerProps.maximumDate).toBe(format(new Date(), 'yyyy-MM-dd'));
});

test('a future date is refused', async () => {
  await openNewEntry();

  await pickDate('2999-01-01');
  await pressAndSettle(device, 'Add to Read');

  expect(screen.getByText("The finish date can't be in the future.")).toBeOnTheScreen();
  expect(device.account.getRecords('emma').history).toBeNull();
});

test('an edit keeps the untouched fields', async () => {
  await openExistingEntry();

  fireEvent.press(screen.getByRole('radio', { name: '3 stars' }));
  await pressButton('Save changes');

  expect(await getEntry()).toMatchObject({ kind: 'loved', rating: 3, finished_on: '2024-03-09' });
});

test('fields left blank keep what another device stored meanwhile', async () => {
  await openNewEntry();
  device.account.putRecord('history', 'emma', EXISTING_ENTRY);

  await pressButton('Add to Read');

  expect(await getEntry()).toMatchObject({ kind: 'loved', rating: 5, finished_on: '2024-03-09' });
});

test('the finish date can be removed', async () => {
  await openExistingEntry();

  await pressButton('Remove finish date');
  await pressButton('Save changes');

  expect(await getEntry()).toMatchObject({ rating: 5, finished_on: null });
});

test('Remove from Read deletes the entry', async () => {
  await openExistingEntry();

  await pressButton('Remove from Read');

  expect(await getEntry()).toBeNull();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
