import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Expense } from '@/lib/model';
import { useHousehold } from '@/store/householdContext';

/** Returns the expense of a screen, and closes that screen once the expense is deleted. */
export function useRouteExpense(expenseId: string): Expense | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const expense = useHousehold(({ expenses }) =>
    expenses.find(({ id }) => id === expenseId)
  );

  useEffect(() => {
    if (isFocused && !expense) navigation.goBack();
  }, [expense, isFocused, navigation]);

  return expense;
}
