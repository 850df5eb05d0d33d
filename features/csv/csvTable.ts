import { TextDecoder } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { detectColumnMapping } from '@/features/csv/columns';

const MAX_ROW_COUNT = 20_000;
/** The number of non-empty rows that are searched for the header. */
const HEADER_SEARCH_ROW_COUNT = 30;
const DELIMITERS = [',', ';', '\t'];

/** In the Encoding Standard, `euc-kr` is CP949. */
export const CSV_ENCODINGS = ['utf-8', 'euc-kr'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** The text of the rows above the header. */
  preamble: string;
  /** Empty strings if the file has no header row. */
  headers: string[];
  rows: CsvRow[];
}

type TableResult =
  | { table: CsvTable; error?: undefined }
  | {
      table?: undefined;
      error: 'encoding' | 'empty' | 'tooManyRows' | 'unclosedQuote';
      lineNumber?: number;
    };

function countFilledCells({ cells }: CsvRow): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** Reads at most `maxRowCount` non-empty rows. */
function readRows(text: string, delimiter: string, maxRowCount: number) {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let malformedLineNumber: number | undefined;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      const row = { lineNumber, cells };
      if (errors.length > 0) malformedLineNumber ??= lineNumber;
      if (countFilledCells(row) > 0) rows.push(row);
      // A quoted cell can span lines.
      lineNumber += cells.join('').split('\n').length;
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return { rows, malformedLineNumber };
}

/** Picks the row and delimiter with the most known headers or else the most cells. */
function findHeaderCandidate(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    readRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows.map((row, rowIndex) => {
      const fieldCount = detectColumnMapping(row.cells).filter(Boolean).length;
      // One match proves nothing: "카드" is a header, but also a payment method.
      const knownCount = fieldCount > 1 ? fieldCount : 0;
      return { delimiter, row, rowIndex, knownCount, cellCount: countFilledCells(row) };
    })
  );
  candidates.sort(
    (first, second) =>
      second.knownCount - first.knownCount || second.cellCount - first.cellCount
  );
  return candidates[0];
}

export function readCsvTable(bytes: Uint8Array, encoding: CsvEncoding): TableResult {
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true })
      .decode(bytes)
      .replace(/\r\n?/g, '\n');
  } catch {
    return { error: 'encoding' };
  }

  const candidate = findHeaderCandidate(text);
  if (!candidate) return { error: 'empty' };
  const { delimiter, row, rowIndex, knownCount } = candidate;
  const isHeader = knownCount > 0 || !row.cells.some((cell) => /^\s*[₩$]?\d/.test(cell));
  const firstDataIndex = isHeader ? rowIndex + 1 : 0;

  const { rows, malformedLineNumber } = readRows(
    text,
    delimiter,
    firstDataIndex + MAX_ROW_COUNT + 1
  );
  const dataRows = rows.slice(firstDataIndex);
  if (dataRows.length > MAX_ROW_COUNT) return { error: 'tooManyRows' };
  if (malformedLineNumber)
    return { error: 'unclosedQuote', lineNumber: malformedLineNumber };
  if (dataRows.length === 0) return { error: 'empty' };

  const preamble = rows
    .slice(0, rowIndex)
    .flatMap(({ cells }) => cells)
    .join(' ');
  const headers = row.cells.map((cell) => (isHeader ? cell.trim() : ''));
  return { table: { preamble, headers, rows: dataRows } };
}
