import * as z from 'zod/mini';
import { type AmountError, parseAmount } from '@/lib/amountParser';
import { getDayOfMonth } from '@/lib/dates';
import {
  CURRENCIES,
  EXPENSE_KINDS,
  type Expense,
  INTERVAL_MONTHS,
  type IsoDate,
} from '@/lib/model';
import { formatAmount } from '@/lib/money';
import { findMemoError, findNameError, type TextError } from '@/lib/text';

/** The schema's messages are keys of the `errors` strings. */
export type FormError = AmountError | TextError | 'endBeforeStart';

const formFields = z.object({
  name: z.string(),
  amountText: z.string(),
  currency: z.enum(CURRENCIES),
  kind: z.enum(EXPENSE_KINDS),
  billingDay: z.number(),
  intervalMonths: z.literal(INTERVAL_MONTHS),
  date: z.string(),
  startDate: z.string(),
  endDate: z.nullable(z.string()),
  trialEndDate: z.nullable(z.string()),
  categoryId: z.string(),
  paymentMethodId: z.nullable(z.string()),
  reminderOn: z.boolean(),
  memo: z.string(),
});

/** Holds the fields of both kinds, so that switching the kind loses no input. */
export type FormValues = z.infer<typeof formFields>;

function findFormErrors(
  values: FormValues
): Partial<Record<keyof FormValues, FormError | null>> {
  const { kind, startDate, endDate } = values;
  const amount = parseAmount(values.amountText, values.currency);
  const endsBeforeStart = kind === 'recurring' && endDate !== null && endDate < startDate;
  return {
    amountText: amount.ok ? null : amount.error,
    name: findNameError(values.name),
    memo: findMemoError(values.memo),
    endDate: endsBeforeStart ? 'endBeforeStart' : null,
  };
}

export const formSchema = formFields.check(
  z.superRefine((values, context) => {
    for (const [field, message] of Object.entries(findFormErrors(values))) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  })
);

export function toFormValues(expense: Expense, today: IsoDate): FormValues {
  const { amount, currency } = expense;
  return formFields.parse({
    ...expense,
    amountText: amount === null ? '' : formatAmount({ amount, currency }),
    billingDay: expense.billingDay ?? getDayOfMonth(expense.startDate),
    date: expense.date ?? today,
  });
}
