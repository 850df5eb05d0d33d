import { findPreset } from '@/data/presetCatalog';
import { getPresetName } from '@/features/presets/presetList';
import {
  addDays,
  addMonths,
  getDayOfMonth,
  getFirstDate,
  getMonth,
  toIsoDate,
} from '@/lib/dates';
import { createDefaultExpense } from '@/lib/defaultExpense';
import { pickGroupColor } from '@/lib/groups';
import { createEmptyHousehold, DEFAULT_SETTINGS } from '@/lib/household';
import type { Expense, Household, Language } from '@/lib/model';

const METHOD_NAMES = {
  transfer: { en: 'Bank transfer', ko: '계좌이체' },
  hyundai: { en: 'Hyundai Card', ko: '현대카드' },
  shinhan: { en: 'Shinhan Card', ko: '신한카드' },
};

/** Returns an invented household with a year of history and a bill due tomorrow. */
export function createSampleHousehold(now: Date, language: Language): Household {
  const today = toIsoDate(now);
  const getRelativeMonth = (offset: number) => addMonths(getMonth(today), offset);
  const tomorrowDay = getDayOfMonth(addDays(today, 1));
  const trialEndDate = addDays(today, 26);

  function createBill(
    presetKey: string,
    amount: number,
    billingDay: number,
    paymentMethodId: keyof typeof METHOD_NAMES,
    fields: Partial<Expense> = {}
  ): Expense {
    const preset = findPreset(presetKey);
    if (!preset) throw new Error(`presetKey "${presetKey}" does not exist`);
    return {
      ...createDefaultExpense(`sample-${presetKey}`, now),
      name: getPresetName(preset, language),
      categoryId: preset.categoryId,
      currency: preset.currency,
      intervalMonths: preset.intervalMonths,
      startDate: getFirstDate(getRelativeMonth(-14)),
      presetKey,
      amount,
      billingDay,
      paymentMethodId,
      ...fields,
    };
  }

  return {
    ...createEmptyHousehold(),
    settings: { ...DEFAULT_SETTINGS, monthlyBudgetKrw: 1_400_000 },
    paymentMethods: Object.entries(METHOD_NAMES).map(([id, names], index) => ({
      id,
      name: names[language],
      color: pickGroupColor([], index),
    })),
    expenses: [
      createBill('netflix', 13_500, tomorrowDay, 'shinhan', {
        memo: language === 'ko' ? '스탠다드 요금제' : 'Standard plan',
        pastTerms: [
          {
            amount: 7000,
            currency: 'KRW',
            billingDay: tomorrowDay,
            intervalMonths: 1,
            untilMonth: getRelativeMonth(-2),
          },
        ],
      }),
      createBill('chatgpt', 2000, 11, 'shinhan'),
      createBill('internet', 38_500, 15, 'hyundai'),
      createBill('health_private', 86_400, 15, 'transfer'),
      createBill('skt', 55_000, 21, 'hyundai'),
      createBill('rent', 550_000, 25, 'transfer'),
      createBill('spotify', 11_990, 25, 'shinhan', { reminderOn: false }),
      createBill('management_fee', 128_000, 31, 'hyundai', {
        overrides: { [getRelativeMonth(-1)]: { amount: 214_300, currency: 'KRW' } },
      }),
      createBill('youtube_premium', 14_900, 3, 'shinhan'),
      createBill('gym', 66_000, 18, 'shinhan'),
      createBill('car_insurance', 780_000, 12, 'hyundai', {
        startDate: getFirstDate(getRelativeMonth(-10)),
      }),
      createBill('millie', 11_900, getDayOfMonth(trialEndDate), 'shinhan', {
        startDate: today,
        trialEndDate,
      }),
    ],
  };
}
