import { create } from 'zustand';
import { getMonth } from '@/lib/dates';
import type { ExpenseKind, IsoDate, IsoMonth } from '@/lib/model';

export const SORT_ORDERS = [
  'nextPayment',
  'amountDescending',
  'amountAscending',
  'name',
  'createdAt',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Groups combine with AND, values within a group with OR. An empty group matches all. */
export interface ExpenseFilters {
  query: string;
  kinds: ExpenseKind[];
  categoryIds: string[];
  /** Null selects the expenses without a payment method. */
  paymentMethodIds: (string | null)[];
  /** Restricts the list to the payments of one month. */
  month: IsoMonth | null;
}

export const EMPTY_FILTERS: ExpenseFilters = {
  query: '',
  kinds: [],
  categoryIds: [],
  paymentMethodIds: [],
  month: null,
};

/** A null month or date follows the current day. */
interface ViewState {
  filters: ExpenseFilters;
  sortOrder: SortOrder;
  analysisMonth: IsoMonth | null;
  calendarMonth: IsoMonth | null;
  calendarDate: IsoDate | null;
  /** Shared, because the Dashboard opens this sheet of the Settings tab. */
  isBudgetSheetOpen: boolean;
}

export const useViewStore = create<ViewState>(() => ({
  filters: EMPTY_FILTERS,
  sortOrder: 'nextPayment',
  analysisMonth: null,
  calendarMonth: null,
  calendarDate: null,
  isBudgetSheetOpen: false,
}));

export function updateFilters(changes: Partial<ExpenseFilters>): void {
  useViewStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

/** Clears every filter, including the search, that `filters` does not set. */
export function replaceFilters(filters: Partial<ExpenseFilters>): void {
  useViewStore.setState({ filters: { ...EMPTY_FILTERS, ...filters } });
}

export function removeGroupFromFilters(groupId: string): void {
  const { categoryIds, paymentMethodIds } = useViewStore.getState().filters;
  updateFilters({
    categoryIds: categoryIds.filter((id) => id !== groupId),
    paymentMethodIds: paymentMethodIds.filter((id) => id !== groupId),
  });
}

export function setSortOrder(sortOrder: SortOrder): void {
  useViewStore.setState({ sortOrder });
}

export function setAnalysisMonth(analysisMonth: IsoMonth | null): void {
  useViewStore.setState({ analysisMonth });
}

export function setCalendarMonth(calendarMonth: IsoMonth | null): void {
  useViewStore.setState({ calendarMonth, calendarDate: null });
}

export function setCalendarDate(calendarDate: IsoDate): void {
  useViewStore.setState({ calendarMonth: getMonth(calendarDate), calendarDate });
}

export function setBudgetSheetOpen(isBudgetSheetOpen: boolean): void {
  useViewStore.setState({ isBudgetSheetOpen });
}

export function resetViewState(): void {
  useViewStore.setState(useViewStore.getInitialState());
}
