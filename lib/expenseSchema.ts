import * as z from 'zod/mini';
import { isValidDate, isValidMonth } from '@/lib/dates';
import {
  CURRENCIES,
  type Currency,
  EXPENSE_KINDS,
  type Expense,
  INTERVAL_MONTHS,
  LAST_BILLING_DAY,
  type PastTerms,
  type Pause,
} from '@/lib/model';
import { MAX_AMOUNT } from '@/lib/money';
import { findMemoError, findNameError, normalizeText } from '@/lib/text';

function isAmountInRange({
  amount,
  currency,
}: {
  amount: number | null;
  currency: Currency;
}) {
  return amount === null || (amount > 0 && amount <= MAX_AMOUNT[currency]);
}

function areTermsAscending(pastTerms: PastTerms[]): boolean {
  return pastTerms.every(({ untilMonth }, index) => {
    const previous = pastTerms[index - 1];
    return !previous || previous.untilMonth < untilMonth;
  });
}

function arePausesAscending(pauses: Pause[]): boolean {
  return pauses.every(({ fromDate, resumeDate }, index) => {
    const next = pauses[index + 1];
    if (resumeDate === null) return !next;
    return fromDate < resumeDate && (!next || resumeDate <= next.fromDate);
  });
}

function hasFieldsOfKind({ kind, billingDay, date, startDate }: Expense): boolean {
  return kind === 'recurring'
    ? billingDay !== null && date === null
    : billingDay === null && date === startDate;
}

export const idSchema = z.string().check(z.minLength(1));
export const timestampSchema = z.iso.datetime();
export const nameSchema = z.string().check(
  z.overwrite(normalizeText),
  z.refine((name) => findNameError(name) === null)
);

const dateSchema = z.string().check(z.refine(isValidDate));
const monthSchema = z.string().check(z.refine(isValidMonth));
const billingDaySchema = z.int().check(z.gte(1), z.lte(LAST_BILLING_DAY));
const moneyShape = { amount: z.int(), currency: z.enum(CURRENCIES) };

const pastTermsSchema = z
  .object({
    ...moneyShape,
    billingDay: billingDaySchema,
    intervalMonths: z.literal(INTERVAL_MONTHS),
    untilMonth: monthSchema,
  })
  .check(z.refine(isAmountInRange));
const overrideSchema = z.union([
  z.literal('skipped'),
  z.object(moneyShape).check(z.refine(isAmountInRange)),
]);
const pauseSchema = z.object({
  fromDate: dateSchema,
  resumeDate: z.nullable(dateSchema),
});

/** The fields of an expense that record changes over time. */
export const expenseHistorySchema = z.object({
  pastTerms: z.array(pastTermsSchema).check(z.refine(areTermsAscending)),
  overrides: z.record(monthSchema, overrideSchema),
  pauses: z.array(pauseSchema).check(z.refine(arePausesAscending)),
});

/** Validates an expense that was read from a file. */
export const expenseSchema = z
  .object({
    ...expenseHistorySchema.shape,
    id: idSchema,
    name: nameSchema,
    amount: z.nullable(z.int()),
    currency: z.enum(CURRENCIES),
    kind: z.enum(EXPENSE_KINDS),
    billingDay: z.nullable(billingDaySchema),
    intervalMonths: z.literal(INTERVAL_MONTHS),
    date: z.nullable(dateSchema),
    startDate: dateSchema,
    endDate: z.nullable(dateSchema),
    trialEndDate: z.nullable(dateSchema),
    categoryId: idSchema,
    paymentMethodId: z.nullable(idSchema),
    reminderOn: z.boolean(),
    memo: z.string().check(
      z.overwrite(normalizeText),
      z.refine((memo) => findMemoError(memo) === null)
    ),
    presetKey: z.nullable(z.string()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .check(
    z.refine(isAmountInRange, { path: ['amount'] }),
    z.refine(hasFieldsOfKind, { path: ['kind'] }),
    z.refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
    })
  );
