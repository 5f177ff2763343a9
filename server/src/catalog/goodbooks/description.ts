import { compile } from 'html-to-text';

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'blockquote', format: 'paragraph' },
  ],
});

/** A paragraph about the Goodreads record rather than the book. */
const EDITION_NOTE =
  /^.{0,80}(librarian('?s)? note|alternat(e|ive)[ -]cover|cover edition|\bISBN).{0,200}$/gim;

export function convertDescription(html: string): string | null {
  const text = convertHtml(html)
    .replace(EDITION_NOTE, '')
    .replace(/\s*\n\s*\n\s*/g, '\n\n');
  return text.trim() || null;
}
