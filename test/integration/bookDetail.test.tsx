import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createBook } from '../support/books';
import { pressAndSettle, pressButton } from '../support/interactions';
import { launchBookDetail } from '../support/launchers';
import { TestDevice } from '../support/TestDevice';

async function launchWithBook(fields: Parameters<typeof createBook>[2]) {
  const device = new TestDevice();
  device.api.books.push(createBook('Piranesi', 'Susanna Clarke', fields));
  await launchBookDetail(device, 'piranesi');
}

describe('content', () => {
  test('shows the catalog fields', async () => {
    await launchWithBook({
      categories: ['Fantasy'],
      accolades: ["Women's Prize, 2021"],
      series_name: 'The House',
      series_index: 2,
    });

    expect(screen.getByRole('heading', { name: 'Piranesi' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Rated 4.2 out of 5')).toBeOnTheScreen();
    for (const text of [
      'Susanna Clarke',
      'The House, book 2',
      '1990 · 320 pages',
      '900 ratings',
      'Fantasy',
      "Women's Prize, 2021",
      'A synopsis of Piranesi.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('says when ratings are approximate', async () => {
    await launchWithBook({ ratings_count: 420_000, is_rating_approximate: true });

    expect(screen.getByText('420K ratings (approx.)')).toBeOnTheScreen();
  });

  test('a long synopsis is collapsed until expanded', async () => {
    const description = 'The tides rise. '.repeat(40);
    await launchWithBook({ description });
    expect(screen.getByText(description).props.numberOfLines).toBe(6);

    await pressButton('Show more');

    expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
  });

  test("a reader's own book has no ratings and no similar books", async () => {
    await launchWithBook({ owner_id: 'profile-1', avg_rating: null, ratings_count: null });

    expect(screen.getByText('Added by you. Only you can see it.')).toBeOnTheScreen();
    expect(screen.queryByText('No ratings yet')).toBeNull();
    expect(screen.queryByText('More like this')).toBeNull();
  });

  test('a recommended book shows its slot and reason', async () => {
    const device = new TestDevice();
    device.account.createSet('fiction').items[0]!.reason = 'Because you loved Jane Eyre';
    await device.launch();

    await pressAndSettle(device, 'Open Rebecca');

    expect(screen.getByRole('button', { name: 'Find a copy' })).toBeOnTheScreen();
    expect(screen.getByText('Taste match')).toBeOnTheScreen();
    expect(screen.getByText('Because you loved Jane Eyre')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  let device: TestDevice;

  beforeEach(() => {
    device = new TestDevice();
  });

  async function getRecords() {
    await device.waitUntilIdle();
    return device.account.getRecords('emma');
  }

  test('Save toggles the save', async () => {
    await launchBookDetail(device, 'emma');

    await pressButton('Save');
    expect((await getRecords()).saved).not.toBeNull();
    await pressButton('Saved');
    expect((await getRecords()).saved).toBeNull();
  });

  test('a star rates the book, and the same star clears the rating', async () => {
    await launchBookDetail(device, 'emma');

    fireEvent.press(screen.getByRole('radio', { name: '3 stars' }));
    expect((await getRecords()).history).toMatchObject({ kind: 'read', rating: 3 });
    fireEvent.press(screen.getByRole('radio', { name: '3 stars' }));
    expect((await getRecords()).history).toMatchObject({ kind: 'read', rating: null });
  });

  test('the heart toggles between loved and read', async () => {
    await launchBookDetail(device, 'emma');

    await pressButton('Mark loved');
    expect((await getRecords()).history?.kind).toBe('loved');
    await pressButton('Loved');
    expect((await getRecords()).history?.kind).toBe('read');
  });

  test('a dismissed book says so and can be restored', async () => {
    await launchBookDetail(device, 'emma');

    await pressButton('Dismiss');
    expect(screen.getByText('You dismissed this book')).toBeOnTheScreen();
    expect((await getRecords()).dismissed).not.toBeNull();
    await pressButton('Restore');
    expect((await getRecords()).dismissed).toBeNull();
  });

  test('a read book offers no Dismiss', async () => {
    await launchBookDetail(device, 'finished-1');

    expect(screen.getByRole('button', { name: 'Read' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  test('Share sends the title, author and link', async () => {
    await launchBookDetail(device, 'emma');

    await pressButton('Share');

    expect(device.services.shareText).toHaveBeenCalledWith(
      'Emma by Jane Austen https://example.com/emma',
    );
  });

  test('Find a copy opens the info link', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await launchBookDetail(device, 'emma');

    await pressButton('Find a copy');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/emma');
  });

  test('a link that cannot be opened is reported', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No URL handler'));
    await launchBookDetail(device, 'emma');

    fireEvent.press(screen.getByRole('button', { name: 'Find a copy' }));

    expect(await screen.findByText("Couldn't open the link. Try again.")).toBeOnTheScreen();
  });

  test('Back from a similar book returns to the first book', async () => {
    await launchBookDetail(device, 'emma');

    await pressAndSettle(device, 'Dune by Frank Herbert');
    expect(screen.getByRole('heading', { name: 'Dune' })).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
  });

  test('Back from an author search returns to the book', async () => {
    device.api.books.push(createBook('Persuasion', 'Jane Austen'));
    await launchBookDetail(device, 'emma');

    fireEvent.press(screen.getByRole('link', { name: 'Books by Jane Austen' }));
    expect(await screen.findByLabelText('Persuasion by Jane Austen, 1990')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
  });

  test('Mark read asks a guest to sign in', async () => {
    await launchBookDetail(new TestDevice({ session: 'guest' }), 'emma');

    await pressButton('Mark read');

    expect(screen.getByRole('button', { name: 'Email me a sign-in link' })).toBeOnTheScreen();
  });
});

describe('failed loads', () => {
  test('a book opened earlier shows from the cache after an offline restart', async () => {
    const device = new TestDevice();
    await launchBookDetail(device, 'emma');
    device.setOnline(false);

    await device.restart({ url: 'tercet://books/emma' });
    await screen.findByText('A synopsis of Emma.');
    await device.waitUntilIdle();

    expect(screen.getByText('A synopsis of Emma.')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });

  test('without a cache the error shows, and Retry loads the book', async () => {
    const device = new TestDevice();
    device.api.failNextRequest('get /books/{id}', { status: 500, code: 'internal_error' });
    await launchBookDetail(device, 'emma');
    expect(screen.getByText("Couldn't load this book — retry")).toBeOnTheScreen();

    await pressButton('Retry');

    expect(await screen.findByText('A synopsis of Emma.')).toBeOnTheScreen();
  });
});
