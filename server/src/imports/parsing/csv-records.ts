import { CsvError, type Options, parse } from 'csv-parse/sync';

export interface CsvRecord {
  /** As a spreadsheet numbers it: blank rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
}

const LINE_FEED = 0x0a;

/**
 * Returns up to `maxCount` records, blank ones included. A record with unbalanced quotes ends with
 * its first line, so that it cannot absorb the records that follow it.
 */
export function parseRecords(text: string, delimiter: string, maxCount: number): CsvRecord[] {
  const options: Options = {
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    trim: true,
  };
  const rows: string[][] = [];
  let remainder = Buffer.from(text.replace(/\r\n?/g, '\n'));

  while (remainder.length > 0 && rows.length < maxCount) {
    const errorOffset = appendValidRows(rows, remainder, {
      ...options,
      to: maxCount - rows.length,
    });
    if (errorOffset === undefined) {
      break;
    }
    const lineFeedIndex = remainder.indexOf(LINE_FEED, errorOffset);
    const lineEnd = lineFeedIndex < 0 ? remainder.length : lineFeedIndex;
    rows.push(parseMalformedLine(remainder.subarray(errorOffset, lineEnd), options));
    remainder = remainder.subarray(lineEnd + 1);
  }
  return rows.map((cells, index) => ({ rowNumber: index + 1, cells }));
}

/** Returns the byte offset of the first malformed record, if there is one. */
function appendValidRows(rows: string[][], input: Buffer, options: Options): number | undefined {
  let offset = 0;
  const result = tryParse(input, {
    ...options,
    on_record: (cells, { bytes }) => {
      rows.push(cells);
      offset = bytes;
      return null;
    },
  });
  return result ? undefined : offset;
}

/** A quote inside a cell is text. A line whose quote never closes is returned as one cell. */
function parseMalformedLine(line: Buffer, options: Options): string[] {
  return tryParse(line, { ...options, relax_quotes: true })?.[0] ?? [line.toString()];
}

function tryParse(input: Buffer, options: Options): string[][] | undefined {
  try {
    return parse(input, options);
  } catch (error) {
    if (error instanceof CsvError) {
      return undefined;
    }
    throw error;
  }
}
