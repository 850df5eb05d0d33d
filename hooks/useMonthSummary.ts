import { useEffect, useMemo } from 'react';
import { addMonths } from '@/lib/dates';
import type { IsoMonth } from '@/lib/model';
import { getMonthSummary, type MonthSummary } from '@/lib/monthSummary';
import { useExpenses, useSetting } from '@/store/householdContext';

const PREFETCH_DELAY_MS = 150;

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
  useEffect(() => {
    const timer = setTimeout(() => {
      getMonthSummary(expenses, addMonths(month, -1), usdKrwRate);
      getMonthSummary(expenses, addMonths(month, 1), usdKrwRate);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [expenses, month, usdKrwRate]);
}
