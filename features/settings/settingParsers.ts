import type { TFunction } from 'i18next';
import { parseAmount } from '@/lib/amountParser';
import { MAX_BUDGET_KRW, MAX_USD_KRW_RATE, MIN_USD_KRW_RATE } from '@/lib/money';

/** Blank text clears the budget. */
export function parseBudget(text: string, t: TFunction) {
  const result = parseAmount(text, 'KRW', MAX_BUDGET_KRW);
  if (result.ok) return { value: result.amount };
  if (result.error === 'empty') return { value: null };
  return {
    error: t(`errors.${result.error === 'tooLarge' ? 'budgetTooLarge' : result.error}`),
  };
}

export function parseRate(text: string, t: TFunction) {
  // A rate is in won but, like a dollar amount, has at most two decimals.
  const result = parseAmount(text.replace(/[₩￦원]/g, ''), 'USD', MAX_USD_KRW_RATE * 100);
  if (result.ok && result.amount >= MIN_USD_KRW_RATE * 100)
    return { value: result.amount / 100 };
  const hasTooManyDecimals = !result.ok && result.error === 'centDecimals';
  return { error: t(hasTooManyDecimals ? 'errors.rateDecimals' : 'errors.rateRange') };
}
