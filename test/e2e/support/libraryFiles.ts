import type { Page } from '@playwright/test';

import type { Reader } from './readers';

export type Row = [
  title: string,
  author: string,
  shelf: string,
  rating?: number,
  dateRead?: string,
];

export function createGoodreadsCsv(rows: Row[]) {
  const lines = rows.map(
    ([title, author, shelf, rating = 0, dateRead = '']) =>
      `"${title}","${author}",${shelf},${rating},${dateRead}`,
  );
  return ['Title,Author,Exclusive Shelf,My Rating,Date Read', ...lines].join('\n');
}

export async function importRows(reader: Reader, rows: Row[]) {
  const headers = { 'Content-Type': 'text/csv' };
  await reader.api.post('/imports', createGoodreadsCsv(rows), { headers });
}

/** Chooses a file on the Import screen. */
export async function chooseFile(page: Page, contents: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const buffer = Buffer.from(contents);
  await (await chooser).setFiles({ name: 'library_export.csv', mimeType: 'text/csv', buffer });
}

/** Catalog books, except for the one by Example Author. */
export const LIBRARY_ROWS: Row[] = [
  ['Circe', 'Madeline Miller', 'read', 5, '2026/11/08'],
  ['Educated', 'Tara Westover', 'read', 4, '2026/11/04'],
  ['The Left Hand of Darkness', 'Ursula K. Le Guin', 'read', 4, '2026/11/02'],
  ['Jane Eyre', 'Charlotte Brontë', 'read', 5, '2026/10/21'],
  ['Thinking, Fast and Slow', 'Daniel Kahneman', 'read', 3, '2026/10/09'],
  ['The Song of Achilles', 'Madeline Miller', 'read', 5, '2026/06/14'],
  ['Rebecca', 'Daphne du Maurier', 'read', 5, '2026/03/01'],
  ['A Wizard of Earthsea', 'Ursula K. Le Guin', 'read', 4, '2025/12/12'],
  ['Never Let Me Go', 'Kazuo Ishiguro', 'read', 4, '2025/08/30'],
  ['The Remains of the Day', 'Kazuo Ishiguro', 'read', 5, '2025/05/17'],
  ['Sapiens', 'Yuval Noah Harari', 'read', 3, '2025/02/03'],
  ['Frankenstein', 'Mary Shelley', 'read', 4, '2024/10/31'],
  ['Wuthering Heights', 'Emily Brontë', 'read', 2, '2024/07/07'],
  ['Into Thin Air', 'Jon Krakauer', 'read', 4, '2024/02/11'],
  ['The Hobbit', 'J.R.R. Tolkien', 'read', 4, '2023/04/23'],
  ['The Secret History', 'Donna Tartt', 'read', 4],
  ['The Very Long and Winding Chronicle of a Garden Beside the River', 'Example Author', 'read', 3],
  ['Piranesi', 'Susanna Clarke', 'to-read'],
  ['Beloved', 'Toni Morrison', 'to-read'],
  ['The Shadow of the Wind', 'Carlos Ruiz Zafón', 'to-read'],
  ['Station Eleven', 'Emily St. John Mandel', 'to-read'],
  ['Dune', 'Frank Herbert', 'did-not-finish'],
];
