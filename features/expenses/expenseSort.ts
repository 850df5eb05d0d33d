import type { ExpenseListEntry } from '@/features/expenses/listEntries';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Expense } from '@/lib/model';
import type { SortOrder } from '@/store/viewStore';

/** Entries are ordered by `text`, then by `number`, both ascending. */
interface SortKey {
  text: string;
  number: number;
}

// Code point order is dictionary order for Hangul, and far cheaper than Intl.Collator.
// Digits are padded so that "Phone 2" precedes "Phone 10".
const getNameSortText = memoizeByReference(({ name }: Expense) =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'))
);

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
  name: ({ expense }) => ({ text: getNameSortText(expense), number: 0 }),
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
