import type { ExpenseListEntry } from '@/features/expenses/listEntries';
import type { SortOrder } from '@/store/viewStore';

type EntryComparator = (first: ExpenseListEntry, second: ExpenseListEntry) => number;

function compareText(first: string, second: string): number {
  if (first < second) return -1;
  return first === second ? 0 : 1;
}

const COMPARATORS: Record<SortOrder, EntryComparator> = {
  nextPayment: (first, second) =>
    first.sortableDate - second.sortableDate || second.priceKrw - first.priceKrw,
  amountDescending: (first, second) => second.priceKrw - first.priceKrw,
  // An expense without an amount comes last here too.
  amountAscending: (first, second) =>
    Number(first.price === null) - Number(second.price === null) ||
    first.priceKrw - second.priceKrw,
  name: (first, second) => compareText(first.sortableName, second.sortableName),
  createdAt: (first, second) => second.createdAtMs - first.createdAtMs,
};

/** Returns a function that sorts `entries`. It computes each order only once. */
export function createEntrySorter(entries: readonly ExpenseListEntry[]) {
  const entriesByOrder: Partial<Record<SortOrder, ExpenseListEntry[]>> = {};
  return function sortEntries(sortOrder: SortOrder): ExpenseListEntry[] {
    entriesByOrder[sortOrder] ??= [...entries].sort(COMPARATORS[sortOrder]);
    return entriesByOrder[sortOrder];
  };
}
