import fc from 'fast-check';
import { addDays, addMonths } from '@/lib/dates';
import { convertToOneTime } from '@/lib/lifecycle';
import {
  CURRENCIES,
  INTERVAL_MONTHS,
  LANGUAGE_SETTINGS,
  THEME_SETTINGS,
} from '@/lib/model';
import { changeTerms } from '@/lib/terms';
import { normalizeText } from '@/lib/text';
import { buildExpense, buildHousehold, CARD, PETS } from '@/test/support/builders';

/** Set `PROPERTY_SEED` to explore other inputs. */
export const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 2027),
  numRuns: 200,
};

export const arbitraryDate = fc.nat(900).map((offset) => addDays('2026-01-01', offset));
export const arbitraryMonth = fc.nat(30).map((offset) => addMonths('2026-01', offset));
export const arbitraryDay = fc.integer({ min: 1, max: 31 });
export const arbitraryAmount = fc.integer({ min: 1, max: 10_000_000 });
export const arbitraryMoney = fc.record(
  { amount: arbitraryAmount, currency: fc.constantFrom(...CURRENCIES) },
  { noNullPrototype: true }
);

const arbitraryText = fc
  .string({ unit: fc.constantFrom(...'aZ1 가풋😀\'",;=+-@%\\\n\t'), maxLength: 40 })
  .map(normalizeText);

export const arbitraryRecurringExpense = fc
  .record({
    fields: fc.record({
      name: arbitraryText.filter((text) => /^[^\n\t]+$/.test(text)),
      memo: arbitraryText,
      billingDay: arbitraryDay,
      intervalMonths: fc.constantFrom(1, 1, 1, ...INTERVAL_MONTHS),
      startDate: arbitraryDate,
      categoryId: fc.constantFrom('housing', 'telecom', 'other', PETS.id),
      paymentMethodId: fc.constantFrom(null, CARD.id),
      reminderOn: fc.boolean(),
      overrides: fc.dictionary(
        arbitraryMonth,
        fc.oneof(arbitraryMoney, fc.constant('skipped')),
        { maxKeys: 3, noNullPrototype: true }
      ),
    }),
    price: arbitraryMoney,
    laterPrice: fc.option(fc.tuple(arbitraryMoney, arbitraryMonth), { freq: 2 }),
    durationDays: fc.option(fc.nat(700), { freq: 2 }),
    trialDays: fc.option(fc.nat(60), { freq: 2 }),
    pause: fc.option(
      fc.tuple(arbitraryDate, fc.option(fc.integer({ min: 1, max: 120 }))),
      { freq: 2 }
    ),
  })
  .map(({ fields, price, laterPrice, durationDays, trialDays, pause }) => {
    const addOptionalDays = (date, dayCount) =>
      dayCount === null ? null : addDays(date, dayCount);
    const expense = buildExpense({
      ...fields,
      ...price,
      endDate: addOptionalDays(fields.startDate, durationDays),
      trialEndDate: addOptionalDays(fields.startDate, trialDays),
      pauses: pause
        ? [{ fromDate: pause[0], resumeDate: addOptionalDays(...pause) }]
        : [],
    });
    return laterPrice ? changeTerms(expense, ...laterPrice) : expense;
  });

export const arbitraryExpense = fc.oneof(
  { weight: 4, arbitrary: arbitraryRecurringExpense },
  {
    weight: 1,
    arbitrary: fc
      .tuple(arbitraryRecurringExpense, arbitraryDate)
      .map(([expense, date]) => convertToOneTime(expense, date)),
  }
);

const arbitrarySettings = fc.record({
  theme: fc.constantFrom(...THEME_SETTINGS),
  language: fc.constantFrom(...LANGUAGE_SETTINGS),
  hapticsOn: fc.boolean(),
  monthlyBudgetKrw: fc.option(arbitraryAmount.map((amount) => amount * 1000)),
  usdKrwRate: fc
    .integer({ min: 50_000, max: 500_000 })
    .map((hundredths) => hundredths / 100),
  reminderHour: fc.nat(23),
  reminderMinute: fc.nat(59),
});

export const arbitraryHousehold = fc
  .tuple(
    fc.uniqueArray(arbitraryExpense, { selector: ({ id }) => id }),
    arbitrarySettings
  )
  .map(([expenses, settings]) => buildHousehold(expenses, settings));
