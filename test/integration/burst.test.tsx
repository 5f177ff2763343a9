import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { signOut } from '@/auth/signIn';
import { useSkippedBooksStore } from '@/features/burst/skippedBooksStore';

import { BELOVED, DUNE, HISTORY_BOOKS, REBECCA, UNRATED_BOOK } from '../support/books';
import { pressByLabel } from '../support/interactions';
import { launchDevice } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';
import { answerCards, getBurstTitle, openBurst } from '../support/tonight';

const BEFORE_RESET = '2024-03-01T12:00:00.000Z';

async function launchBurst(device = new TestDevice({ historyCount: 0 })) {
  await openBurst(await launchDevice(device));
  return device;
}

/** The server deals Rebecca first, whatever its records. */
function createDeviceAfterTasteReset() {
  const device = new TestDevice({ historyCount: 0 });
  device.account.profile.taste_reset_at = '2024-06-01T12:00:00.000Z';
  device.api.setHandler('get /burst', () => ({ items: [REBECCA, DUNE] }));
  return device;
}

function repeatLabel(label: string, count: number) {
  return Array<string>(count).fill(label);
}

describe('answers', () => {
  test('each button writes its record, and Skip writes none', async () => {
    const device = await launchBurst();

    await answerCards(device, ['Loved', 'Read', 'Not for me', 'Skip']);

    expect(device.account.listRecords('history')).toMatchObject([
      { book_id: 'dune', kind: 'read', source: 'burst' },
      { book_id: 'rebecca', kind: 'loved', source: 'burst' },
    ]);
    expect(device.account.listBookIds('dismissed')).toEqual(['beloved']);
    expect(screen.getByText('5 of 20')).toBeOnTheScreen();
  });

  test('taps within one render answer successive cards', async () => {
    const device = await launchBurst();

    await answerCards(device, repeatLabel('Read', 3));

    expect(device.account.listBookIds('history')).toEqual(['beloved', 'dune', 'rebecca']);
  });

  test('a swipe up answers Loved', async () => {
    const device = await launchBurst();

    act(() =>
      fireGestureHandler(getByGestureTestId('burst-card-rebecca'), [
        { state: State.ACTIVE, translationY: -20 },
        { state: State.END, translationY: -150 },
      ]),
    );
    await screen.findByText('2 of 20');
    await device.waitUntilIdle();

    expect(device.account.getRecords('rebecca').history?.kind).toBe('loved');
  });

  test('answers given offline are sent on reconnecting', async () => {
    const device = await launchBurst();
    device.setOnline(false);
    await answerCards(device, repeatLabel('Read', 4));
    expect(getBurstTitle()).toHaveTextContent('Lolly Willowes');

    device.setOnline(true);
    await device.waitUntilIdle();

    expect(device.account.listRecords('history')).toHaveLength(4);
  });
});

describe('undo', () => {
  test('returns the cards in order and deletes their records', async () => {
    const device = await launchBurst();
    await answerCards(device, ['Loved', 'Skip', 'Not for me']);

    await answerCards(device, repeatLabel('Undo last card', 3));

    expect(getBurstTitle()).toHaveTextContent('Rebecca');
    expect(device.account.listBookIds('history')).toEqual([]);
    expect(device.account.listBookIds('dismissed')).toEqual([]);
    expect(device.api.getRequests('get /burst').at(-1)?.query).toMatchObject({ skipped: '' });
  });

  test.each([
    ['history', 'Loved', { source: 'import', rating: 3, finished_on: '2020-05-01' }],
    ['saved', 'Not for me', {}],
    ['dismissed', 'Read', {}],
  ] as const)('restores a %s record that %s changed', async (list, label, fields) => {
    const device = createDeviceAfterTasteReset();
    const records = device.account.putRecord(list, 'rebecca', {
      ...fields,
      changed_at: BEFORE_RESET,
    });
    await launchBurst(device);
    await answerCards(device, [label]);

    await answerCards(device, ['Undo last card']);

    expect(device.account.getRecords('rebecca')).toEqual({
      ...records,
      [list]: { ...records[list], changed_at: expect.any(String) },
    });
    expect(getBurstTitle()).toHaveTextContent('Rebecca');
  });
});

describe('cards', () => {
  test('a refetch keeps the visible cards and replaces the rest', async () => {
    const device = await launchBurst();
    const [otherBook] = HISTORY_BOOKS;
    device.api.setHandler('get /burst', () => ({ items: [REBECCA, BELOVED, otherBook!] }));
    await answerCards(device, ['Skip']);
    expect(getBurstTitle()).toHaveTextContent('Dune');

    await answerCards(device, repeatLabel('Skip', 2));

    expect(getBurstTitle()).toHaveTextContent('Finished 1');
  });

  test('a refetch follows the answer and names the skipped and seen cards', async () => {
    const device = await launchBurst();

    await answerCards(device, ['Skip', 'Loved']);

    const requests = device.api.requests.filter(({ route }) => /burst|^put/.test(route));
    expect(requests.at(-1)?.query).toEqual({
      category: 'fiction',
      skipped: 'rebecca',
      excluded: 'rebecca,dune,beloved,emma',
    });
  });

  test('a slow refetch does not delay the next card', async () => {
    const device = await launchBurst();
    const release = device.api.holdResponses('get /burst');

    repeatLabel('Read', 6).forEach(pressByLabel);

    expect(getBurstTitle()).toHaveTextContent('Novel 2');
    release();
    await device.waitUntilIdle();
  });

  test('a recorded book in the response is not shown', async () => {
    const device = new TestDevice({ historyCount: 0 });
    device.account.putRecord('saved', 'beloved');
    device.api.setHandler('get /burst', () => ({ items: [BELOVED, UNRATED_BOOK] }));

    await launchBurst(device);

    expect(getBurstTitle()).toHaveTextContent('Lolly Willowes');
  });

  test('a book read before a taste reset cannot be dismissed', async () => {
    const device = createDeviceAfterTasteReset();
    device.account.putRecord('history', 'rebecca', { changed_at: BEFORE_RESET });

    await launchBurst(device);

    expect(screen.getByRole('button', { name: 'Not for me' })).toBeDisabled();
  });

  test('skipped books are not dealt again after a restart', async () => {
    const device = await launchBurst();
    await answerCards(device, ['Skip', 'Skip']);

    await device.restart();
    await openBurst(device);

    expect(getBurstTitle()).toHaveTextContent('Beloved');
  });

  test('signing out clears the skipped books', async () => {
    const device = await launchBurst();
    await answerCards(device, ['Skip']);

    act(signOut);
    await device.waitUntilIdle();

    expect(useSkippedBooksStore.getState().ids).toEqual([]);
  });

  test('running out offers the other category', async () => {
    const device = new TestDevice({ historyCount: 0 });
    device.api.books = device.api.books.filter((book) => book === REBECCA || !book.is_fiction);
    await launchBurst(device);
    await answerCards(device, ['Read']);

    await answerCards(device, ['Try non-fiction']);

    expect(getBurstTitle()).toHaveTextContent('Sapiens');
  });

  test('Retry loads the cards after an error', async () => {
    const device = new TestDevice({ historyCount: 0 });
    device.api.failNextRequest('get /burst', { status: 503, code: 'database_unavailable' });
    await launchBurst(device);

    await answerCards(device, ['Retry']);

    expect(getBurstTitle()).toHaveTextContent('Rebecca');
  });

  test('opened offline, the cards load on reconnecting', async () => {
    const device = await launchDevice(new TestDevice({ historyCount: 0 }));
    device.setOnline(false);
    await openBurst(device);
    expect(screen.getByText('New cards arrive when you reconnect.')).toBeOnTheScreen();

    device.setOnline(true);

    expect(await screen.findByRole('heading', { name: 'Rebecca' })).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  test('skips do not count toward Finish', async () => {
    const device = await launchBurst();

    await answerCards(device, [...repeatLabel('Read', 4), 'Skip']);

    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('with fewer than five entries, Tonight says how many more', async () => {
    const device = await launchBurst();
    await answerCards(device, [...repeatLabel('Read', 3), ...repeatLabel('Not for me', 2)]);

    await answerCards(device, ['Finish']);

    expect(screen.getByText(/^Add 2 more books you've read/)).toBeOnTheScreen();
  });

  test("the set is generated only after Finish, in the Burst's category", async () => {
    const device = await launchBurst();
    await answerCards(device, ['Fiction, switch to Non-fiction']);
    await answerCards(device, repeatLabel('Loved', 6));
    expect(device.api.getRequests('post /sets')).toEqual([]);

    pressByLabel('Finish');
    await screen.findByRole('button', { name: 'New set, 2 left today' });

    expect(device.account.usedSetCounts).toEqual({ fiction: 0, nonfiction: 1 });
  });

  test('the twentieth card ends the session with a summary that leads to Tonight', async () => {
    const device = await launchBurst();
    await answerCards(device, [...repeatLabel('Read', 6), ...repeatLabel('Skip', 14)]);
    expect(screen.getByText('6 books added')).toBeOnTheScreen();

    pressByLabel("See tonight's books");

    expect(await screen.findByRole('button', { name: 'New set, 2 left today' })).toBeOnTheScreen();
  });

  test('twenty cards with too few entries offer twenty more', async () => {
    const device = await launchBurst();
    await answerCards(device, repeatLabel('Skip', 20));

    await answerCards(device, ['Keep going']);

    expect(getBurstTitle()).toHaveTextContent('Novel 16');
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });
});
