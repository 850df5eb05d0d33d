import fc from 'fast-check';
import { createListEntry, filterEntries } from '@/features/expenses/listEntries';
import { listDates } from '@/lib/dates';
import { getMonthSummary } from '@/lib/monthSummary';
import { createYearSummarizer, sumPayments } from '@/lib/totals';
import { EMPTY_FILTERS } from '@/store/viewStore';
import {
  arbitraryHousehold,
  arbitraryMonth,
  PROPERTY_OPTIONS,
} from '@/test/support/arbitraries';

const sumField = (items, field) => items.reduce((total, item) => total + item[field], 0);

test('donut, bars, calendar days, trend and filtered list add up to the Dashboard total', () => {
  fc.assert(
    fc.property(
      arbitraryHousehold,
      arbitraryMonth,
      ({ expenses, settings: { usdKrwRate } }, month) => {
        const { totalKrw, paymentsByDate, categoryTotals, methodTotals } =
          getMonthSummary(expenses, month, usdKrwRate);
        const entries = expenses.map((expense) =>
          createListEntry(expense, { today: '2027-01-07', month, usdKrwRate })
        );

        const totals = [
          sumField(categoryTotals, 'totalKrw'),
          sumField(methodTotals, 'totalKrw'),
          sumPayments(listDates(month).flatMap((date) => paymentsByDate.get(date) ?? [])),
          createYearSummarizer(usdKrwRate)(expenses, month).months[0].totalKrw,
          sumField(filterEntries(entries, { ...EMPTY_FILTERS, month }), 'priceKrw'),
        ];
        expect(totals).toEqual(totals.map(() => totalKrw));
      }
    ),
    PROPERTY_OPTIONS
  );
});
