import type { Expense } from '@/lib/model';
import { changeTerms } from '@/lib/terms';
import fixture from '@/test/fixtures/household-2027.json';
import { buildExpense } from '@/test/support/builders';

function toExpense(bill): Expense {
  const currency = bill.currency ?? 'KRW';
  let expense = buildExpense({
    name: bill.name,
    categoryId: bill.category,
    amount: bill.amount,
    currency,
    billingDay: bill.day,
    intervalMonths: bill.everyMonths ?? 1,
    startDate: bill.start,
    endDate: bill.end ?? null,
    overrides: Object.fromEntries([
      ...Object.entries(bill.onlyIn ?? {}).map(([month, amount]) => [
        month,
        { amount, currency },
      ]),
      ...(bill.skipped ?? []).map((month) => [month, 'skipped']),
    ]),
  });
  for (const [month, amount] of Object.entries<number>(bill.priceFrom ?? {})) {
    expense = changeTerms(expense, { amount }, month);
  }
  return expense;
}

export const EXPENSES_2027 = fixture.bills.map(toExpense);
export const EXPECTED_TOTALS_2027 = fixture.monthlyTotalsKrw;
