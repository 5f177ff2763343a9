import { measureText, type CoverFont } from './fontMetrics';

const SHRINK_FACTOR = 0.96;

// Lines may break between Han or hiragana characters, but not before closing punctuation.
const CJK = '\\u3040-\\u309f\\u3400-\\u9fff';
const TOKEN_PATTERN = new RegExp(`(?:[${CJK}][、。，：！？ー」』）]*|[^ ${CJK}]+) ?`, 'g');

export interface TextBox {
  font: CoverFont;
  /** Ems per character. */
  tracking: number;
  /** A multiple of the font size. */
  lineHeight: number;
  maxFontSize: number;
  width: number;
  height: number;
}

export interface FittedText {
  lines: string[];
  fontSize: number;
  height: number;
}

/** An unbreakable run of text, with widths in ems. `advance` includes a trailing space. */
interface Token {
  text: string;
  width: number;
  advance: number;
}

function tokenizeText(text: string, { font, tracking }: TextBox): Token[] {
  const runs = text.replace(/\s+/g, ' ').match(TOKEN_PATTERN) ?? [];
  return runs.map((run) => ({
    text: run,
    width: measureText(run.trimEnd(), font, tracking),
    advance: measureText(run, font, tracking),
  }));
}

function wrapTokens(tokens: Token[], maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const token of tokens) {
    if (line && lineWidth + token.width > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += token.text;
    lineWidth += token.advance;
  }
  return line ? [...lines, line.trimEnd()] : lines;
}

/** Narrows the measure while the line count holds, so the last line is not left with one word. */
function wrapBalanced(tokens: Token[], maxWidth: number, minWidth: number): string[] {
  let lines = wrapTokens(tokens, maxWidth);
  for (let width = maxWidth * SHRINK_FACTOR; width > minWidth; width *= SHRINK_FACTOR) {
    const narrowerLines = wrapTokens(tokens, width);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return lines;
}

/** Finds the largest font size at which all of `text` fits `box` without breaking a word. */
export function fitText(text: string, box: TextBox): FittedText {
  const tokens = tokenizeText(text, box);
  if (tokens.length === 0) return { lines: [], fontSize: box.maxFontSize, height: 0 };

  const widestToken = Math.max(...tokens.map((token) => token.width));
  let fontSize = Math.min(box.maxFontSize, box.width / widestToken);
  while (wrapTokens(tokens, box.width / fontSize).length * fontSize * box.lineHeight > box.height) {
    fontSize *= SHRINK_FACTOR;
  }

  const lines = wrapBalanced(tokens, box.width / fontSize, widestToken);
  return { lines, fontSize, height: lines.length * fontSize * box.lineHeight };
}
