import { useMemo } from 'react';
import type { IsoMonth } from '@/lib/model';
import { createYearSummarizer, type YearSummary } from '@/lib/totals';
import { useExpenses, useSetting } from '@/store/householdContext';

/** Returns the totals of the twelve months from `firstMonth`. */
export function useYearSummary(firstMonth: IsoMonth): YearSummary {
  const expenses = useExpenses();
  const usdKrwRate = useSetting('usdKrwRate');
  const summarizeYear = useMemo(
    () => createYearSummarizer(expenses, usdKrwRate),
    [expenses, usdKrwRate]
  );
  return useMemo(() => summarizeYear(firstMonth), [summarizeYear, firstMonth]);
}
