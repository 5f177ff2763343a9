// Normalization of titles and author names, for deciding whether two records are the same work.

/** Letters that Unicode decomposition leaves intact. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
const SERIES_SUFFIX = /\s*\(([^()]*#\s?-?\d[^()]*)\)\s*$/;
const SUBTITLE_SEPARATOR =
  /\s*:\s+|[,;] or,? | or, |, the | [-–—] | \(|,? and other |,? \d{4}[-–]\d{4}$/i;

/** A subtitle that names an adaptation, a companion or a part, and so a different work. */
const DERIVED_WORK_SUBTITLE =
  /\b(graphic (novel|history|adaptation|edition)|comic book|marvel illustrated|adaptation|manga|screenplay|companion|workbook|cookbook|coloring|study guide|summary|sequel|prequel|novella|short story|box(ed)? set|trilogy|young readers|(vol(ume)?|part|book)\.? (\d+|[ivx]+|two|three|four|five))\b/i;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns lowercase words without accents or punctuation, or `text` itself if it has no word. */
export function normalizeText(text: string): string {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`ʼ]/gu, '')
    .replace(/[æðđıłøœßþ]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{M}\p{N}+]+/gu, ' ')
    .trim();
  return words || text.trim();
}

/** Splits "Dune (Dune Chronicles, #1)" into "Dune" and "Dune Chronicles, #1". */
export function splitSeriesSuffix(text: string): { title: string; suffix: string | undefined } {
  const collapsedText = collapseWhitespace(text);
  const match = SERIES_SUFFIX.exec(collapsedText);
  return match && match.index > 0
    ? { title: collapsedText.slice(0, match.index), suffix: match[1] }
    : { title: collapsedText, suffix: undefined };
}

/** Cuts `title` at its subtitle. `isDerivedWork` holds for one such as "The Graphic Novel". */
export function splitSubtitle(title: string): { mainTitle: string; isDerivedWork: boolean } {
  const index = title.search(SUBTITLE_SEPARATOR);
  const endIndex = index > 0 ? index : title.length;
  return {
    mainTitle: title.slice(0, endIndex),
    isDerivedWork: DERIVED_WORK_SUBTITLE.test(title.slice(endIndex)),
  };
}

/** Removes a leading lowercase article. */
export function removeArticle(text: string): string {
  return text.replace(/^(the|an|a) /, '');
}

/** Returns a key that ignores case, accents, punctuation, spacing and a leading article. */
export function getTitleKey(title: string): string {
  return removeArticle(normalizeText(title))
    .replace(/\bvol(ume)? 0?/, 'vol')
    .replaceAll(' ', '');
}

/** Returns a key that is equal for "J.K. Rowling", "JK Rowling" and "J. K. Rowling". */
export function getAuthorKey(name: string): string {
  return normalizeText(name).replaceAll(' ', '');
}
