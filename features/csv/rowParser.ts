import { type ColumnMapping, CSV_FIELDS, type CsvField } from '@/features/csv/columns';
import type { CsvRow, CsvTable } from '@/features/csv/csvTable';
import { detectDateOrder } from '@/features/csv/dateCell';
import { unescapeFormula } from '@/features/csv/formulaEscaping';
import {
  isNegativeCell,
  isPlaceholderCell,
  isTotalCell,
} from '@/features/csv/keywordCells';
import { detectAmountDefaults, parsePriceCells } from '@/features/csv/priceCell';
import { RowError } from '@/features/csv/rowError';
import { applyScheduleCells, type FieldCells } from '@/features/csv/scheduleCells';
import { findPresetByName } from '@/features/presets/presetList';
import { expenseHistorySchema } from '@/lib/expenseSchema';
import type { Expense } from '@/lib/model';
import { findMemoError, findNameError, normalizeText } from '@/lib/text';

const DATE_FIELDS: CsvField[] = [
  'billingDay',
  'date',
  'startDate',
  'endDate',
  'trialEndDate',
];
const REPLACEMENT_CHARACTER = '\uFFFD';

function cleanCell(field: CsvField, cell: string): string {
  if (field === 'memo') return cell;
  const singleLine = cell.replace(/[\n\t]+/g, ' ');
  return field !== 'name' && isPlaceholderCell(singleLine) ? '' : singleLine;
}

function parseHistoryCell(cell: string) {
  try {
    return cell === '' ? {} : expenseHistorySchema.parse(JSON.parse(cell));
  } catch {
    throw new RowError('csv.rowErrors.invalidHistory');
  }
}

function assertValidText({ name, memo, category, paymentMethod }: FieldCells): void {
  if (name === '') throw new RowError('csv.rowErrors.missingName');
  for (const cell of [name, category, paymentMethod].filter(Boolean)) {
    if (findNameError(cell)) throw new RowError('errors.nameTooLong', cell);
  }
  if (findMemoError(memo)) throw new RowError('errors.memoTooLong');
}

export function createRowParser(
  { headers, preamble, rows }: CsvTable,
  mapping: ColumnMapping
) {
  const columns = CSV_FIELDS.map((field) => ({ field, index: mapping.indexOf(field) }));
  const amountIndex = mapping.indexOf('amount');
  const amountDefaults = detectAmountDefaults(headers[amountIndex] ?? '', preamble);
  const dateColumns = columns.filter(
    ({ field, index }) => index >= 0 && DATE_FIELDS.includes(field)
  );
  const dateOrder = detectDateOrder(
    rows.flatMap(({ cells }) => dateColumns.map(({ index }) => cells[index] ?? ''))
  );

  function getFieldCells(row: CsvRow): FieldCells {
    const entries = columns.map(({ field, index }) => {
      const cell = normalizeText(unescapeFormula(row.cells[index] ?? ''));
      return [field, cleanCell(field, cell)];
    });
    return Object.fromEntries(entries);
  }

  // An unquoted `13,500` shifts the later cells and would be read as 13.
  function hasShiftedCells({ cells }: CsvRow): boolean {
    const extraCells = cells.slice(headers.length);
    const isAmountSplit = /^\d{2,3}원?$/.test(cells[amountIndex + 1] ?? '');
    return extraCells.some((cell) => isAmountSplit || cell.trim() !== '');
  }

  function assertExpenseRow(row: CsvRow, cells: FieldCells): void {
    const isTotal =
      cells.name === '' ? row.cells.some(isTotalCell) : isTotalCell(cells.name);
    if (isTotal) throw new RowError('csv.rowErrors.totalRow');
    if (hasShiftedCells(row)) throw new RowError('csv.rowErrors.extraCells');
    if (row.cells.some((cell) => cell.includes(REPLACEMENT_CHARACTER)))
      throw new RowError('csv.rowErrors.garbled');
    if (isNegativeCell(cells.active)) throw new RowError('csv.rowErrors.inactive');
  }

  /** Fills `blankExpense` from `row`, except for its groups. Throws `RowError`. */
  function parseRow(row: CsvRow, cells: FieldCells, blankExpense: Expense): Expense {
    assertExpenseRow(row, cells);
    assertValidText(cells);
    const preset = findPresetByName(cells.name);
    const expense = {
      ...blankExpense,
      ...parsePriceCells(cells.amount, cells.currency, amountDefaults),
      ...parseHistoryCell(cells.history),
      name: cells.name,
      memo: cells.memo,
      reminderOn: !isNegativeCell(cells.reminder),
      presetKey: preset?.key ?? null,
      categoryId: preset?.categoryId ?? blankExpense.categoryId,
    };
    return applyScheduleCells(expense, cells, dateOrder);
  }

  return { getFieldCells, parseRow };
}
