import type { ColumnMapping } from '@/features/csv/columns';
import type { CsvRow, CsvTable } from '@/features/csv/csvTable';
import { createGroupResolver } from '@/features/csv/groupResolver';
import { RowError } from '@/features/csv/rowError';
import { createRowParser } from '@/features/csv/rowParser';
import { mapInBatches, type ProgressListener } from '@/lib/batching';
import { createDefaultExpense } from '@/lib/defaultExpense';
import type { RecordBatch } from '@/lib/household';
import type { Expense, Household } from '@/lib/model';
import { toNameKey } from '@/lib/text';

export type RowOutcome = { lineNumber: number } & (
  | { type: 'added' | 'duplicate'; expense: Expense }
  | ({ type: 'skipped'; name: string } & Pick<RowError, 'messageKey' | 'cell'>)
);

export interface ImportPlan {
  outcomes: RowOutcome[];
  records: Required<RecordBatch>;
}

interface ImportInput {
  table: CsvTable;
  mapping: ColumnMapping;
  household: Household;
  now: Date;
  createId: () => string;
}

function getDuplicateKey({
  name,
  amount,
  currency,
  billingDay,
  intervalMonths,
  date,
}: Expense): string {
  return [toNameKey(name), amount, currency, billingDay, intervalMonths, date].join('|');
}

/** Each stored expense matches one row at most, so two identical phones both import. */
function createDuplicateMatcher(expenses: readonly Expense[]) {
  const unmatchedCounts = new Map<string, number>();
  for (const key of expenses.map(getDuplicateKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }

  return function claimDuplicate(expense: Expense): boolean {
    const key = getDuplicateKey(expense);
    const count = unmatchedCounts.get(key) ?? 0;
    if (count > 0) unmatchedCounts.set(key, count - 1);
    return count > 0;
  };
}

/** Computes what an import would write, without writing anything. */
export async function planImport(
  { table, mapping, household, now, createId }: ImportInput,
  onProgress?: ProgressListener
): Promise<ImportPlan> {
  const { getFieldCells, parseRow } = createRowParser(table, mapping);
  const claimDuplicate = createDuplicateMatcher(household.expenses);
  const categories = createGroupResolver(household.categories, createId);
  const methods = createGroupResolver(household.paymentMethods, createId);
  const blankExpense = createDefaultExpense('', now);

  function planRow(row: CsvRow): RowOutcome {
    const { lineNumber } = row;
    const cells = getFieldCells(row);
    try {
      const parsed = parseRow(row, cells, blankExpense);
      if (claimDuplicate(parsed))
        return { type: 'duplicate', lineNumber, expense: parsed };
      const expense = {
        ...parsed,
        id: createId(),
        categoryId: categories.resolveGroupId(cells.category) ?? parsed.categoryId,
        paymentMethodId: methods.resolveGroupId(cells.paymentMethod),
      };
      return { type: 'added', lineNumber, expense };
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const { messageKey, cell } = error;
      return { type: 'skipped', lineNumber, name: cells.name, messageKey, cell };
    }
  }

  const outcomes = await mapInBatches(table.rows, planRow, onProgress);
  return {
    outcomes,
    records: {
      expenses: outcomes.flatMap((outcome) =>
        outcome.type === 'added' ? outcome.expense : []
      ),
      categories: categories.createdGroups.map((group) => ({ ...group, builtIn: false })),
      paymentMethods: methods.createdGroups,
    },
  };
}
