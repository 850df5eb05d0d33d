import { useNavigation } from '@react-navigation/native';
import { useGroups } from '@/hooks/useGroups';
import { useMonthSummary, usePrefetchAdjacentMonths } from '@/hooks/useMonthSummary';
import type { IsoMonth } from '@/lib/model';
import { formatKrw } from '@/lib/money';
import { type ExpenseFilters, replaceFilters } from '@/store/viewStore';

/** One category or payment method in a chart. */
export interface Slice {
  key: string;
  label: string;
  color: string;
  value: number;
  valueLabel: string;
  shareLabel: string;
  onPress: () => void;
}

/** Never rounds a partial share to 0% or 100%. */
function formatShare(fraction: number): string {
  if (fraction === 1) return '100%';
  if (fraction < 0.001) return '<0.1%';
  if (fraction > 0.999) return '>99.9%';
  return `${(fraction * 100).toFixed(1)}%`;
}

export function useBreakdown(month: IsoMonth) {
  const navigation = useNavigation();
  const { getCategory, getPaymentMethod } = useGroups();
  const {
    totalKrw: monthTotalKrw,
    categoryTotals,
    methodTotals,
  } = useMonthSummary(month);
  usePrefetchAdjacentMonths(month);

  function createSlice(
    {
      key,
      totalKrw,
      label,
      color,
    }: { key: string | null; totalKrw: number; label: string; color: string },
    filters: Partial<ExpenseFilters>
  ): Slice {
    const valueLabel = formatKrw(totalKrw);
    const shareLabel = formatShare(totalKrw / monthTotalKrw);
    return {
      key: String(key),
      label,
      color,
      value: totalKrw,
      valueLabel,
      shareLabel,
      onPress: () => {
        replaceFilters({ ...filters, month });
        navigation.navigate('Tabs', { screen: 'Expenses' });
      },
    };
  }

  return {
    monthTotalKrw,
    categorySlices: categoryTotals.map((total) =>
      createSlice({ ...total, ...getCategory(total.key) }, { categoryIds: [total.key] })
    ),
    methodSlices: methodTotals.map((total) =>
      createSlice(
        { ...total, ...getPaymentMethod(total.key) },
        { paymentMethodIds: [total.key] }
      )
    ),
  };
}
