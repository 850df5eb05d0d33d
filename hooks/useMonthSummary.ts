import { useCallback, useMemo } from 'react';
import { usePrefetch } from '@/hooks/usePrefetch';
import { addMonths } from '@/lib/dates';
import type { IsoMonth } from '@/lib/model';
import { getMonthSummary, type MonthSummary } from '@/lib/monthSummary';
import { useExpenses, useSetting } from '@/store/householdContext';

export function useMonthSummary(month: IsoMonth): MonthSummary {
  const expenses = useExpenses();
  const usdKrwRate = useSetting('usdKrwRate');
  return useMemo(
    () => getMonthSummary(expenses, month, usdKrwRate),
    [expenses, month, usdKrwRate]
  );
}

/** Caches the summaries of the months before and after `month` once it is shown. */
export function usePrefetchAdjacentMonths(month: IsoMonth): void {
  const expenses = useExpenses();
  const usdKrwRate = useSetting('usdKrwRate');
  usePrefetch(
    useCallback(() => {
      getMonthSummary(expenses, addMonths(month, -1), usdKrwRate);
      getMonthSummary(expenses, addMonths(month, 1), usdKrwRate);
    }, [expenses, month, usdKrwRate])
  );
}
