import { splitSeriesSuffix, splitSubtitle } from '../../books/book-text.js';
import type { GoodbooksWork } from './read-works.js';

/** Whole volumes, as in "1-3". A range of novellas, "0.1-0.5", is one book. */
const VOLUME_RANGE = /(?<![\d.])\d+ ?[-–] ?\d+(?![\d.])/;
const BOX_SET_TITLE =
  /\bbox(ed)?[ -]?set\b|\bomnibus\b|\b(books|volume set)\b.*\d[-–]\d|\d[- ](book|volume) set|\bcomplete (novels|works)\b/i;
const COLLECTED_SERIES_TITLE = /\b(trilogy|complete|ultimate|collection)\b|: .+, .+, /i;
/** Titles joined by a slash, as in "The Iliad/The Odyssey", but not "Piano/Vocal". */
const JOINED_TITLES = / \p{L}{3,} ?\/ ?(\p{Lu}\p{L}{2}|A |\d{4}\b)| \/ .+ \/ /u;

/** Returns whether `work` binds together books that are also published separately. */
export function isBoxSet(work: GoodbooksWork): boolean {
  const { title, suffix } = splitSeriesSuffix(work.title);
  if (suffix !== undefined) {
    return VOLUME_RANGE.test(suffix.slice(suffix.indexOf('#'))) || BOX_SET_TITLE.test(title);
  }
  // A range alone proves nothing: a long novel is a "series" of the volumes it once came in.
  const spansVolumes = work.series.some(({ position }) => VOLUME_RANGE.test(position));
  return (
    BOX_SET_TITLE.test(title) ||
    /#\d+[-–]\d/.test(title) ||
    JOINED_TITLES.test(splitSubtitle(title).mainTitle) ||
    (spansVolumes && COLLECTED_SERIES_TITLE.test(title))
  );
}
