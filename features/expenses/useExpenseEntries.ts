import { useCallback, useMemo } from 'react';
import { createEntrySorter } from '@/features/expenses/expenseSort';
import {
  createListEntry,
  type ExpenseListEntry,
  filterEntries,
} from '@/features/expenses/listEntries';
import { usePrefetch } from '@/hooks/usePrefetch';
import { useToday } from '@/hooks/useToday';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Expense } from '@/lib/model';
import { useExpenses, useSetting } from '@/store/householdContext';
import { type ExpenseFilters, SORT_ORDERS, type SortOrder } from '@/store/viewStore';

export function useExpenseEntries(
  filters: ExpenseFilters,
  sortOrder: SortOrder
): readonly ExpenseListEntry[] {
  const expenses = useExpenses();
  const today = useToday();
  const usdKrwRate = useSetting('usdKrwRate');
  const { month } = filters;

  // An unchanged expense keeps its entry, so that its row does not render again.
  const getEntry = useMemo(
    () =>
      memoizeByReference((expense: Expense) =>
        createListEntry(expense, { today, month, usdKrwRate })
      ),
    [today, month, usdKrwRate]
  );
  const sortEntries = useMemo(
    () => createEntrySorter(expenses.map(getEntry)),
    [expenses, getEntry]
  );
  usePrefetch(useCallback(() => SORT_ORDERS.forEach(sortEntries), [sortEntries]));

  // Sorting precedes filtering, so that a keystroke in the search field only filters.
  return useMemo(
    () => filterEntries(sortEntries(sortOrder), filters),
    [sortEntries, sortOrder, filters]
  );
}
