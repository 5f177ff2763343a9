import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { httpClient } from '@/api/client';
import { signOut } from '@/auth/signIn';

import { enterSearchText, pressAndSettle, pressButton, selectTab } from '../support/interactions';
import { launchTab } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

const EMMA_ROW = 'Emma by Jane Austen, 1990';
const REBECCA_ROW = 'Rebecca by Daphne du Maurier, 1990';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

function getSentQueries() {
  return device.api.getRequests('get /books/search').map(({ query }) => query);
}

function submitSearch(text: string) {
  enterSearchText(text);
  fireEvent(screen.getByLabelText('Search books'), 'submitEditing');
}

describe('requests', () => {
  test('consecutive keystrokes send one request', async () => {
    await launchTab(device, 'Search');

    ['Em', 'Emm', 'Emma '].forEach(enterSearchText);
    await screen.findByLabelText(EMMA_ROW);

    expect(getSentQueries()).toEqual([{ q: 'Emma', by: 'title', page: 1 }]);
  });

  test('a new query aborts the request in flight', async () => {
    await launchTab(device, 'Search');
    const adapter = jest.fn(device.api.adapter);
    httpClient.defaults.adapter = adapter;
    const releaseResponses = device.api.holdResponses('get /books/search');

    submitSearch('Emma');
    await waitFor(() => expect(getSentQueries()).toHaveLength(1));
    submitSearch('Rebecca');
    releaseResponses();
    await screen.findByLabelText(REBECCA_ROW);

    const searchCalls = adapter.mock.calls.filter(([{ url }]) => url === '/books/search');
    expect(searchCalls.map(([{ signal }]) => signal?.aborted)).toEqual([true, false]);
  });

  test('results stay while the next ones load', async () => {
    await launchTab(device, 'Search');
    submitSearch('Emma');
    await screen.findByLabelText(EMMA_ROW);
    const releaseResponses = device.api.holdResponses('get /books/search');

    submitSearch('Rebecca');
    await waitFor(() => expect(getSentQueries()).toHaveLength(2));
    expect(screen.getByLabelText(EMMA_ROW)).toBeOnTheScreen();

    releaseResponses();
    await screen.findByLabelText(REBECCA_ROW);
    expect(screen.queryByLabelText(EMMA_ROW)).toBeNull();
  });

  test('the end of the list loads the next page', async () => {
    await launchTab(device, 'Search');
    submitSearch('Novel');
    await device.waitUntilIdle();

    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
    await device.waitUntilIdle();

    expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(30);
  });
});

describe('results', () => {
  test("a row shows the reader's state", async () => {
    device.account.putRecord('history', 'emma', { kind: 'loved', rating: 5 });
    device.account.putRecord('saved', 'emma');
    await launchTab(device, 'Search');

    submitSearch('Emma');

    expect(
      await screen.findByLabelText('Emma by Jane Austen, 5 stars, Loved · Saved'),
    ).toBeOnTheScreen();
  });

  test('one tap adds a result as read with the source search, and Undo removes it', async () => {
    await launchTab(device, 'Search');
    submitSearch('Emma');

    await pressAndSettle(device, 'Add Emma to Read');
    expect(device.account.getRecords('emma').history?.source).toBe('search');

    await pressAndSettle(device, 'Undo');
    expect(device.account.getRecords('emma').history).toBeNull();
  });

  test('a guest can search and open a book', async () => {
    device = new TestDevice({ session: 'guest' });
    await launchTab(device, 'Search');
    submitSearch('Emma');

    await pressAndSettle(device, EMMA_ROW);

    expect(screen.getByText('A synopsis of Emma.')).toBeOnTheScreen();
  });

  test('no match offers the other field', async () => {
    await launchTab(device, 'Search');
    submitSearch('Austen');
    await screen.findByText('No books found');

    await pressButton('Search by author instead');

    expect(await screen.findByLabelText(EMMA_ROW)).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    await launchTab(device, 'Search');
    device.api.failNextRequest('get /books/search', { status: 500, code: 'internal_error' });
    submitSearch('Emma');

    await pressButton('Retry');

    expect(await screen.findByLabelText(EMMA_ROW)).toBeOnTheScreen();
  });

  test('offline it asks for a connection, and searches on reconnect', async () => {
    await launchTab(device, 'Search');
    device.setOnline(false);

    submitSearch('Emma');
    await device.waitUntilIdle();
    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();

    device.setOnline(true);
    expect(await screen.findByLabelText(EMMA_ROW)).toBeOnTheScreen();
    await device.waitUntilIdle();
  });
});

describe('suggestions', () => {
  async function addRecentSearch() {
    await launchTab(device, 'Search');
    submitSearch('emm');
    await device.waitUntilIdle();
    await pressButton('Clear search');
    expect(screen.getByRole('button', { name: 'emm' })).toBeOnTheScreen();
  }

  test('the author of a loved book is suggested', async () => {
    device.account.putRecord('history', 'rebecca', { kind: 'loved' });
    await launchTab(device, 'Search');

    await pressButton('Books by Daphne du Maurier');

    expect(await screen.findByLabelText('Rebecca by Daphne du Maurier, Loved')).toBeOnTheScreen();
  });

  test('a recent search survives a restart and runs again', async () => {
    await addRecentSearch();
    await device.restart();
    await device.waitUntilIdle();
    await selectTab('Search');

    await pressButton('emm');

    expect(await screen.findByLabelText(EMMA_ROW)).toBeOnTheScreen();
  });

  test('recent searches can be cleared', async () => {
    await addRecentSearch();

    await pressButton('Clear recent searches');

    expect(screen.queryByRole('button', { name: 'emm' })).toBeNull();
  });

  test('recent searches do not outlive the session', async () => {
    await addRecentSearch();

    act(() => signOut());
    await pressAndSettle(device, 'Browse books as a guest');

    expect(screen.getByText('Start with an author')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'emm' })).toBeNull();
  });
});
