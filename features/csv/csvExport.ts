import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { CSV_FIELDS } from '@/features/csv/columns';
import { FORMULA_PATTERN } from '@/features/csv/formulaEscaping';
import { getGroupLabel } from '@/lib/groups';
import type { Expense, Household } from '@/lib/model';
import { formatAmount } from '@/lib/money';

/** Without it, Excel reads the file in the system code page and garbles Hangul. */
const BYTE_ORDER_MARK = '\uFEFF';

const EXPORTED_FIELDS = CSV_FIELDS.filter((field) => field !== 'active');

function formatHistoryCell({ pastTerms, overrides, pauses }: Expense): string {
  const entryCount = pastTerms.length + Object.keys(overrides).length + pauses.length;
  return entryCount === 0 ? '' : JSON.stringify({ pastTerms, overrides, pauses });
}

export function serializeCsv(
  { expenses, categories, paymentMethods }: Household,
  t: TFunction
): string {
  const categoryLabels = new Map(
    categories.map((category) => [category.id, getGroupLabel(category, t)])
  );
  const methodNames = new Map(paymentMethods.map(({ id, name }) => [id, name]));

  function formatRow(expense: Expense) {
    const { amount, currency, paymentMethodId } = expense;
    const cells = {
      ...expense,
      amount: amount && formatAmount({ amount, currency }).replaceAll(',', ''),
      kind: t(`expense.kind.${expense.kind}`),
      interval:
        expense.kind === 'recurring'
          ? t(`expense.interval.${expense.intervalMonths}`)
          : '',
      category: categoryLabels.get(expense.categoryId),
      paymentMethod: paymentMethodId && methodNames.get(paymentMethodId),
      reminder: t(expense.reminderOn ? 'reminders.on' : 'reminders.off'),
      history: formatHistoryCell(expense),
    };
    return EXPORTED_FIELDS.map((field) => cells[field]);
  }

  const table = {
    fields: EXPORTED_FIELDS.map((field) => t(`fields.${field}`)),
    data: expenses.map(formatRow),
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
