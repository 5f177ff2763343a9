/** The catalog stores years before the common era as negative numbers. */
export function formatYear(year: number): string {
  return year < 0 ? `${-year} BCE` : String(year);
}
