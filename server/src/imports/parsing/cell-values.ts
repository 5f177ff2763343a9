const MAX_RATING = 5;

/** Returns the ISBN-13 of a valid ISBN-10 or ISBN-13, which Goodreads writes as `="…"`. */
export function parseIsbn(cell: string): string | null {
  const isbn = cell.replace(/[="'\s-]/g, '').toUpperCase();
  if (/^\d{9}[\dX]$/.test(isbn)) {
    const checksum = sumDigits(isbn, (index) => 10 - index);
    return checksum % 11 === 0 ? appendCheckDigit(`978${isbn.slice(0, 9)}`) : null;
  }
  // A spreadsheet rounds an ISBN to 9.78044E+12, and the result passes the checksum one time in ten.
  const isRounded = isbn.endsWith('000000');
  const isValid = /^97[89]\d{10}$/.test(isbn) && appendCheckDigit(isbn.slice(0, 12)) === isbn;
  return isValid && !isRounded ? isbn : null;
}

function appendCheckDigit(digits: string): string {
  const checksum = sumDigits(digits, (index) => (index % 2 === 0 ? 1 : 3));
  return `${digits}${(10 - (checksum % 10)) % 10}`;
}

function sumDigits(digits: string, getWeight: (index: number) => number): number {
  return digits
    .split('')
    .reduce(
      (sum, digit, index) => sum + (digit === 'X' ? 10 : Number(digit)) * getWeight(index),
      0,
    );
}

export function parseGoodreadsId(cell: string): string | null {
  return /^([1-9]\d{0,11})([.,]0+)?$/.exec(cell)?.[1] ?? null;
}

/** Returns whole stars, null for an unrated book, or undefined if `cell` is not a rating. */
export function parseRating(cell: string): number | null | undefined {
  const stars = Number(cell.normalize('NFKC').replace(',', '.'));
  if (stars === 0) {
    return null;
  }
  return stars > 0 && stars <= MAX_RATING ? Math.max(1, Math.round(stars)) : undefined;
}

/** Returns a whole number from `min` to `max`, with or without thousands separators. */
export function parseInteger(cell: string, min: number, max: number): number | null {
  const value = Number(cell.replace(/[,. ](?=\d{3}([,.]|$))/, '').replace(',', '.'));
  return cell && Number.isInteger(value) && value >= min && value <= max ? value : null;
}

/** Splits a comma-separated list. The comma of "King, Jr." belongs to the name. */
export function parseNameList(cell: string): string[] {
  return cell
    .split(/,(?! ?(?:jr|sr|ii|iii|ph\.?d|m\.?d)\.? ?(?:,|$))/i)
    .map((name) => name.trim())
    .filter(Boolean);
}
