import { formatBookShareText } from '@/features/sharing/shareText';

import { REBECCA } from '../../support/books';

test('names every author', () => {
  const book = { ...REBECCA, title: 'Good Omens', authors: ['Terry Pratchett', 'Neil Gaiman'] };

  expect(formatBookShareText(book)).toBe(
    'Good Omens by Terry Pratchett and Neil Gaiman https://example.com/rebecca',
  );
});

test('omits a missing link', () => {
  expect(formatBookShareText({ ...REBECCA, info_link: null })).toBe('Rebecca by Daphne du Maurier');
});
