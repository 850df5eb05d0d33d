import fc from 'fast-check';
import { groupPaymentsByDate } from '@/features/calendar/calendarDays';
import { createListEntry, filterEntries } from '@/features/expenses/listEntries';
import { listDates } from '@/lib/dates';
import { listMonthPayments } from '@/lib/payments';
import { createYearSummarizer, sumPayments, sumPaymentsBy } from '@/lib/totals';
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
        const payments = listMonthPayments(expenses, month, usdKrwRate);
        const paymentsByDate = groupPaymentsByDate(payments);
        const entries = expenses.map((expense) =>
          createListEntry(expense, { today: '2027-01-07', month, usdKrwRate })
        );

        const totals = [
          sumField(
            sumPaymentsBy(payments, ({ expense }) => expense.categoryId),
            'totalKrw'
          ),
          sumField(
            sumPaymentsBy(payments, ({ expense }) => expense.paymentMethodId),
            'totalKrw'
          ),
          sumPayments(listDates(month).flatMap((date) => paymentsByDate.get(date) ?? [])),
          createYearSummarizer(expenses, usdKrwRate)(month).months[0].totalKrw,
          sumField(filterEntries(entries, { ...EMPTY_FILTERS, month }), 'priceKrw'),
        ];
        expect(totals).toEqual(totals.map(() => sumPayments(payments)));
      }
    ),
    PROPERTY_OPTIONS
  );
});
