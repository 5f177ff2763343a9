import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import * as library from '@/offline/useLibrary';

import { BELOVED, DUNE, HISTORY_BOOKS, REBECCA } from '../support/books';
import { FakeApiError } from '../support/fakeRoutes';
import { pressButton, pressByLabel, selectTab } from '../support/interactions';
import { launchDevice, launchWithSet } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';
import { listSetCards } from '../support/tonight';

describe('without a set', () => {
  test("generates one set, in the profile's default category", async () => {
    const device = new TestDevice();
    device.account.profile.default_category = 'nonfiction';
    await device.launch();

    await screen.findByRole('button', { name: 'New set, 2 left today' });
    await device.waitUntilIdle();

    expect(device.account.usedSetCounts).toEqual({ fiction: 0, nonfiction: 1 });
  });

  test('switching category back and forth during generation uses one set of each', async () => {
    const device = new TestDevice();
    const release = device.api.holdResponses('post /sets');
    await device.launch();
    await waitFor(() => expect(device.api.getRequests('post /sets')).toHaveLength(1));

    for (const name of ['Non-fiction', 'Fiction', 'Non-fiction']) {
      fireEvent.press(screen.getByRole('tab', { name }));
    }
    release();
    await screen.findByRole('button', { name: 'Open Sapiens' });
    await device.waitUntilIdle();

    expect(device.account.usedSetCounts).toEqual({ fiction: 1, nonfiction: 1 });
  });

  test('says how many more books are needed', async () => {
    await launchDevice(new TestDevice({ historyCount: 4 }));

    expect(screen.getByText(/^Add 1 more book you've read/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import your books' })).toBeOnTheScreen();
  });

  test('with no usage left, says when sets return and offers Premium', async () => {
    const device = new TestDevice();
    device.account.usedSetCounts.fiction = 3;
    await launchDevice(device);

    expect(screen.getByText('New sets at midnight')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(device.api.getRequests('post /sets')).toEqual([]);
  });

  test('with too few candidates, says so after a single attempt', async () => {
    const device = new TestDevice();
    device.api.setHandler('post /sets', () => {
      throw new FakeApiError(409, 'not_enough_candidates');
    });
    await device.launch();

    await screen.findByText("You've seen it all");
    await device.waitUntilIdle();

    expect(device.api.getRequests('post /sets')).toHaveLength(1);
  });

  test('Retry generates the set after a failed attempt', async () => {
    const device = new TestDevice();
    device.api.failNextRequest('post /sets', { status: 503, code: 'database_unavailable' });
    await device.launch();

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'New set, 2 left today' })).toBeOnTheScreen();
  });

  test('offline, generates the set on reconnecting', async () => {
    const device = new TestDevice();
    device.setOnline(false);
    await launchDevice(device);
    expect(screen.getByText('Reconnect to get your fiction picks.')).toBeOnTheScreen();

    device.setOnline(true);

    expect(await screen.findByRole('button', { name: 'New set, 2 left today' })).toBeOnTheScreen();
  });

  test('invites a guest to sign in', async () => {
    await launchDevice(new TestDevice({ session: 'guest' }));

    await selectTab('Tonight');

    expect(await screen.findByText('Three books, picked for you')).toBeOnTheScreen();
  });
});

describe('with a set', () => {
  test('shows it without generating another', async () => {
    const device = await launchWithSet();

    expect(listSetCards()).toEqual(['Taste match: Rebecca', 'Popular: Dune', 'Acclaimed: Beloved']);
    expect(device.api.getRequests('post /sets')).toEqual([]);
  });

  test('emphasizes the book named in the reason', async () => {
    await launchWithSet();

    const card = within(screen.getByLabelText('Taste match: Rebecca'));
    expect(card.getByText('Because you read Finished 1')).toBeOnTheScreen();
    expect(card.getByText('Finished 1')).toHaveStyle({ fontFamily: 'Geist-SemiBold' });
  });

  test('New set replaces the books and lowers the remaining count', async () => {
    await launchWithSet();

    pressByLabel('New set, 3 left today');
    await screen.findByRole('button', { name: 'New set, 2 left today' });

    expect(listSetCards()[0]).toBe('Taste match: Emma');
  });

  test('a failed New set keeps the books and shows the error', async () => {
    const device = await launchWithSet();
    device.api.failNextRequest('post /sets', { status: 409, code: 'not_enough_candidates' });

    pressByLabel(/^New set/);
    await device.waitUntilIdle();

    expect(screen.getByText(/aren't enough new books/)).toBeOnTheScreen();
    expect(listSetCards()[0]).toBe('Taste match: Rebecca');
  });

  test('a saved book stays on its card as Saved', async () => {
    const device = await launchWithSet();

    pressByLabel('Save Dune');
    await device.waitUntilIdle();

    expect(screen.getByRole('button', { name: 'Saved Dune' })).toBeOnTheScreen();
    expect(device.account.listBookIds('saved')).toEqual(['dune']);
  });

  test('a read book shows Read in place of Dismiss', async () => {
    const device = new TestDevice();
    device.account.createSet('fiction');
    device.account.putRecord('history', 'dune');
    await launchDevice(device);

    expect(within(screen.getByLabelText('Popular: Dune')).getByText('Read')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss Dune' })).toBeNull();
  });

  test.each([
    ['Save Rebecca', ['rebecca']],
    ['Dismiss Rebecca', ['rebecca', 'emma']],
  ])('%s renders only its own card', async (name, expectedBookIds) => {
    const device = await launchWithSet();
    // Every render of a card calls this hook.
    const useBookRecords = jest.spyOn(library, 'useBookRecords').mockClear();

    pressByLabel(name);
    await device.waitUntilIdle();

    expect([...new Set(useBookRecords.mock.calls.flat())]).toEqual(expectedBookIds);
  });

  test('Undo returns a dismissed book to its slot', async () => {
    const device = await launchWithSet();
    pressByLabel('Dismiss Rebecca');
    await screen.findByLabelText('Taste match: Emma');
    await device.waitUntilIdle();

    pressByLabel('Undo');
    await device.waitUntilIdle();

    expect(listSetCards()[0]).toBe('Taste match: Rebecca');
  });

  test('a book dismissed offline leaves a pending slot that is not shared', async () => {
    const device = await launchWithSet();
    device.setOnline(false);

    pressByLabel('Dismiss Rebecca');
    pressByLabel('Share this set');

    expect(listSetCards()[0]).toBe('Taste match: waiting for a new pick');
    expect(device.services.shareText).toHaveBeenCalledWith(expect.stringMatching(/^Dune by/));
  });

  test('a slot without a candidate says so and can ask again', async () => {
    const device = new TestDevice();
    device.api.books = [REBECCA, DUNE, BELOVED, ...HISTORY_BOOKS];
    device.account.createSet('fiction');
    device.account.putRecord('dismissed', 'dune');
    await launchDevice(device);

    pressByLabel('Look again');

    expect(await screen.findByText('Nothing new here yet.')).toBeOnTheScreen();
    expect(listSetCards()[1]).toBe('Popular: no book');
  });
});
