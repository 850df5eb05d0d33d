import { useMemo } from 'react';
import { sortEntries } from '@/features/expenses/expenseSort';
import {
  createListEntry,
  type ExpenseListEntry,
  filterEntries,
} from '@/features/expenses/listEntries';
import { useToday } from '@/hooks/useToday';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Expense } from '@/lib/model';
import { useExpenses, useSetting } from '@/store/householdContext';
import type { ExpenseFilters, SortOrder } from '@/store/viewStore';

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
  // Sorting precedes filtering, so that a keystroke in the search field only filters.
  const sortedEntries = useMemo(
    () => sortEntries(expenses.map(getEntry), sortOrder),
    [expenses, getEntry, sortOrder]
  );
  return useMemo(() => filterEntries(sortedEntries, filters), [sortedEntries, filters]);
}
