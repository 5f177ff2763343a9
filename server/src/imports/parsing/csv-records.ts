import { CsvError, type Options, parse } from 'csv-parse/sync';

export interface CsvRecord {
  /** As a spreadsheet numbers it: blank rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
}

interface Batch {
  rows: string[][];
  byteCount: number;
}

const LINE_FEED = 0x0a;
const BATCH_SIZE = 500;

/** Yields every record, blank ones included. It parses lazily, so a caller can stop at a limit. */
export function* parseRecords(text: string, delimiter: string): Generator<CsvRecord> {
  const options: Options = {
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    trim: true,
  };
  let remainder: Buffer = Buffer.from(text.replace(/\r\n?/g, '\n'));
  let rowNumber = 0;
  while (remainder.length > 0) {
    const { rows, byteCount } =
      parseValidRows(remainder, options) ?? parseMalformedLine(remainder, options);
    for (const cells of rows) {
      rowNumber += 1;
      yield { rowNumber, cells };
    }
    remainder = remainder.subarray(byteCount);
  }
}

/** Parses up to the first malformed record. Returns undefined if `input` starts with one. */
function parseValidRows(input: Buffer, options: Options): Batch | undefined {
  const batch: Batch = { rows: [], byteCount: 0 };
  tryParse(input, {
    ...options,
    to: BATCH_SIZE,
    on_record: (cells, { bytes }) => {
      batch.rows.push(cells);
      batch.byteCount = bytes;
      return null;
    },
  });
  return batch.rows.length > 0 ? batch : undefined;
}

/**
 * Parses one line, so that an unbalanced quote cannot absorb the records after it. A quote inside
 * a cell is text, and a line whose quote never closes becomes a single cell.
 */
function parseMalformedLine(input: Buffer, options: Options): Batch {
  const lineFeedIndex = input.indexOf(LINE_FEED);
  const line = lineFeedIndex < 0 ? input : input.subarray(0, lineFeedIndex);
  const cells = tryParse(line, { ...options, relax_quotes: true })?.[0] ?? [line.toString()];
  return { rows: [cells], byteCount: line.length + 1 };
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
