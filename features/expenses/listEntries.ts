import { findPreset } from '@/data/presetCatalog';
import { getPresetSearchText } from '@/features/presets/presetList';
import { getCalendarMonth, toMonthIndex } from '@/lib/dates';
import { type ExpenseStatus, getExpenseStatus, getRegularPrice } from '@/lib/lifecycle';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Expense, IsoDate, IsoMonth, Money } from '@/lib/model';
import { convertToKrw } from '@/lib/money';
import { findNextPayment, getPayment } from '@/lib/payments';
import { createSearchText, searchItems } from '@/lib/search';
import type { ExpenseFilters } from '@/store/viewStore';

export interface ExpenseListEntry {
  expense: Expense;
  status: ExpenseStatus;
  /** The date of the payment in the filtered month or, without one, of the next payment. */
  date: IsoDate | null;
  /** The price of that payment, or the regular price if there is none. */
  price: Money | null;
  priceKrw: number;
  searchText: string;
  sortableName: string;
  sortableDate: number;
  createdAtMs: number;
}

interface EntryOptions {
  today: IsoDate;
  month: IsoMonth | null;
  usdKrwRate: number;
}

/** An expense that still has its preset's name is also found by the preset's other names. */
const getSearchText = memoizeByReference(({ name, memo, presetKey }: Expense) => {
  const ownText = createSearchText([name, memo]);
  const preset = findPreset(presetKey);
  const hasPresetName = preset && (name === preset.name || name === preset.nameKo);
  return hasPresetName ? `${ownText}\n${getPresetSearchText(preset)}` : ownText;
});

// Code point order is dictionary order for Hangul, and far cheaper than Intl.Collator.
// Digits are padded so that "Phone 2" precedes "Phone 10".
function toSortableName(name: string): string {
  return name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

/** Drafts come first, then payment dates, then paused and finished expenses. */
function toSortableDate(date: IsoDate | null, status: ExpenseStatus): number {
  if (status === 'needsAmount') return 0;
  if (date !== null) return Number(date.replaceAll('-', ''));
  return status === 'paused' ? 9998_00_00 : 9999_00_00;
}

export function createListEntry(
  expense: Expense,
  { today, month, usdKrwRate }: EntryOptions
): ExpenseListEntry {
  const nextPayment = findNextPayment(expense, today, usdKrwRate);
  const payment =
    month === null
      ? nextPayment
      : getPayment(expense, getCalendarMonth(toMonthIndex(month)), usdKrwRate);
  const price = payment ?? getRegularPrice(expense, nextPayment, today);
  const status = getExpenseStatus(expense, nextPayment, today);
  const date = payment?.date ?? null;
  return {
    expense,
    status,
    date,
    price,
    priceKrw: price ? convertToKrw(price, usdKrwRate) : 0,
    searchText: getSearchText(expense),
    sortableName: toSortableName(expense.name),
    sortableDate: toSortableDate(date, status),
    createdAtMs: Date.parse(expense.createdAt),
  };
}

function matchesGroup<Value>(selectedValues: Value[], value: Value): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

export function filterEntries(
  entries: readonly ExpenseListEntry[],
  filters: ExpenseFilters
): readonly ExpenseListEntry[] {
  const chipMatches = entries.filter(
    ({ expense, date }) =>
      (filters.month === null || date !== null) &&
      matchesGroup(filters.kinds, expense.kind) &&
      matchesGroup(filters.categoryIds, expense.categoryId) &&
      matchesGroup(filters.paymentMethodIds, expense.paymentMethodId)
  );
  return searchItems(chipMatches, filters.query, ({ searchText }) => searchText);
}
