import type { ExpenseListEntry } from '@/features/expenses/listEntries';
import type { SortOrder } from '@/store/viewStore';

/** Entries are ordered by `text`, then by `number`, both ascending. */
interface SortKey {
  text: string;
  number: number;
}

/** Unfinished drafts come first, then payment dates, then paused and finished expenses. */
function getNextPaymentSortText({ date, status }: ExpenseListEntry): string {
  if (status === 'needsAmount') return '0000';
  return date ?? (status === 'paused' ? '9998' : '9999');
}

const SORT_KEY_GETTERS: Record<SortOrder, (entry: ExpenseListEntry) => SortKey> = {
  nextPayment: (entry) => ({
    text: getNextPaymentSortText(entry),
    number: -entry.priceKrw,
  }),
  amountDescending: ({ priceKrw }) => ({ text: '', number: -priceKrw }),
  amountAscending: ({ price, priceKrw }) => ({
    text: '',
    number: price ? priceKrw : Number.MAX_SAFE_INTEGER,
  }),
  name: ({ sortableName }) => ({ text: sortableName, number: 0 }),
  createdAt: ({ expense }) => ({ text: '', number: -Date.parse(expense.createdAt) }),
};

function compareKeys(first: SortKey, second: SortKey): number {
  if (first.text !== second.text) return first.text < second.text ? -1 : 1;
  return first.number - second.number;
}

export function sortEntries(
  entries: readonly ExpenseListEntry[],
  sortOrder: SortOrder
): ExpenseListEntry[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return entries
    .map((entry) => ({ entry, key: getSortKey(entry) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ entry }) => entry);
}
