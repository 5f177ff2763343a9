import { describe, expect, it } from 'vitest';

import { DateParser } from '../../src/imports/parsing/date-parser.js';

function parseDate(cell: string, ...otherCells: string[]) {
  return new DateParser([cell, ...otherCells], '2026-06-15').parseDate(cell);
}

describe('DateParser', () => {
  it.each([
    '2024/03/01',
    '2024-3-1',
    '20240301',
    '2024-03-01 00:00:00',
    '2024-03-01T23:30:00-08:00',
    '2024年3月1日',
    '1 March 2024',
    '1-Mar-24',
    'Friday, March 1st, 2024',
    '45352',
  ])('reads %s', (cell) => {
    expect(parseDate(cell)).toEqual({ date: '2024-03-01' });
  });

  it.each([
    ['01/02/2024', '25/12/2023', '2024-02-01'],
    ['01/02/2024', '12/25/2023', '2024-01-02'],
    ['01.02.2024', '25.12.2023', '2024-02-01'],
    ['1/2/24 12:00 AM', '12/25/23', '2024-01-02'],
    ['01/02/24', '31/12/23', '2024-02-01'],
    ['24/02/01', '23/12/31', '2024-02-01'],
    ['02/02/2024', '', '2024-02-02'],
  ])('reads %s in a file with "%s"', (cell, otherCell, date) => {
    expect(parseDate(cell, otherCell)).toEqual({ date });
  });

  it.each([
    ['no evidence', ['01/02/2024', '03/04/2024', '2024/12/25']],
    ['conflicting evidence', ['01/02/2024', '25/12/2023', '12/25/2023']],
    ['a year that may come first', ['24/02/01', '23/12/05']],
  ])('does not guess the field order given %s', (_, [cell = '', ...otherCells]) => {
    expect(parseDate(cell, ...otherCells)).toEqual({ problem: 'ambiguous' });
  });

  it.each(['2023/02/29', '2024', '2024/03', '1899/12/31', '12024/03/01', 'once upon a'])(
    'rejects %s',
    (cell) => {
      expect(parseDate(cell)).toEqual({ problem: 'unreadable' });
    },
  );

  it('accepts today and rejects tomorrow', () => {
    expect(parseDate('2026/06/15')).toEqual({ date: '2026-06-15' });
    expect(parseDate('2026/06/16')).toEqual({ problem: 'future' });
  });
});
