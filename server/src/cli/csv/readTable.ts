import { isDeepStrictEqual } from 'node:util';
import { parse } from 'csv-parse/sync';
import { foldText } from '../../../../common/foldText';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 30;
const COMMENT_OR_TOTAL = /^(#\s|```|(grand |sub)?totals?\b)/i;

/** Thrown by a row parser. The message follows "Row n: ". */
export class RowError extends Error {}

export interface Cell {
  value: string;
  heading: string;
}

export type Row<Column extends string> = Partial<Record<Column, Cell>>;

export interface TableFormat<Column extends string, Item> {
  /** Matched against headings in lower case, with a space between words and no punctuation. */
  headings: Record<Column, RegExp>;
  isHeader(columns: Column[]): boolean;
  exampleHeader: string;
  parseRow(row: Row<Column>): Item;
  /** Rows with one key must be identical. */
  getKey(item: Item): string;
}

interface Header<Column> {
  delimiter: string;
  rowIndex: number;
  headings: string[];
  columns: (Column | undefined)[];
}

export const normaliseHeading = (heading: string): string =>
  foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z\d]+/g, ' ')
    .trim();

/** Also removes the `="…"` and `'…` forms that keep a spreadsheet cell as text. */
const cleanCell = (cell: string): string =>
  cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^=?"(.*)"$|^'(.*?)'?$/, '$1$2');

function parseRecords(
  file: Buffer,
  delimiter: string,
  options: { to?: number; skip_records_with_error?: boolean } = {},
): string[][] {
  const records: string[][] = parse(file, {
    bom: true,
    delimiter,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ...options,
  });
  return records.map(record => record.map(cleanCell));
}

function findHeader<Column extends string>(
  file: Buffer,
  format: TableFormat<Column, unknown>,
): Header<Column> {
  const knownColumns = Object.keys(format.headings) as Column[];
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRecords(file, delimiter, {
      to: MAX_HEADER_ROW,
      skip_records_with_error: true,
    }).map((headings, rowIndex) => {
      const columns = headings
        .map(normaliseHeading)
        .map(heading =>
          knownColumns.find(column => format.headings[column].test(heading)),
        );
      const matches = columns.filter(column => column !== undefined);
      return { delimiter, rowIndex, headings, columns, matches };
    }),
  );
  // A title such as "Phone numbers" also looks like a header, but matches fewer columns.
  const [header] = candidates
    .filter(({ matches }) => format.isHeader(matches))
    .sort((first, second) => second.matches.length - first.matches.length);
  if (!header) {
    throw new Error(
      `No header row found. Expected a CSV file with headings such as: ${format.exampleHeader}`,
    );
  }
  const repeatedColumn = header.matches.find(
    (column, index) => header.matches.indexOf(column) < index,
  );
  if (repeatedColumn) {
    const headings = header.headings.filter(
      (_, index) => header.columns[index] === repeatedColumn,
    );
    throw new Error(
      `Row ${header.rowIndex + 1}: "${headings.join('" and "')}" name the same column; keep one.`,
    );
  }
  return header;
}

function isDataRecord(record: string[], headings: string[]): boolean {
  const firstValue = record.find(Boolean);
  return (
    firstValue !== undefined &&
    !COMMENT_OR_TOTAL.test(firstValue) &&
    record.join() !== headings.join()
  );
}

function buildRow<Column extends string>(
  record: string[],
  { headings, columns }: Header<Column>,
): Row<Column> {
  if (record.slice(headings.length).some(Boolean)) {
    throw new RowError(
      'more cells than headings; put quotes around a value that contains the separator',
    );
  }
  const row: Row<Column> = {};
  headings.forEach((heading, index) => {
    const column = columns[index];
    if (column) {
      row[column] = { heading, value: record[index] ?? '' };
    }
  });
  return row;
}

/** Returns every distinct item, or throws one error that names every bad row as a spreadsheet numbers it. */
export function readTable<Column extends string, Item>(
  file: Buffer,
  format: TableFormat<Column, Item>,
): Item[] {
  const header = findHeader(file, format);
  const entriesByKey = new Map<string, { item: Item; rowNumber: number }>();
  const problems: string[] = [];

  function addItem(item: Item, rowNumber: number): void {
    const key = format.getKey(item);
    const entry = entriesByKey.get(key) ?? { item, rowNumber };
    if (!isDeepStrictEqual(entry.item, item)) {
      throw new RowError(
        `${key} has different values in row ${entry.rowNumber}`,
      );
    }
    entriesByKey.set(key, entry);
  }

  parseRecords(file, header.delimiter).forEach((record, rowIndex) => {
    if (rowIndex <= header.rowIndex || !isDataRecord(record, header.headings)) {
      return;
    }
    try {
      addItem(format.parseRow(buildRow(record, header)), rowIndex + 1);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      problems.push(`Row ${rowIndex + 1}: ${error.message}`);
    }
  });

  if (problems.length > 0) {
    throw new Error([...problems, 'Nothing was imported.'].join('\n'));
  }
  if (entriesByKey.size === 0) {
    throw new Error('The file has no rows below its header.');
  }
  return [...entriesByKey.values()].map(entry => entry.item);
}
