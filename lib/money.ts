import type { Currency, Money } from '@/lib/model';

/** In minor units: ₩100,000,000 and $100,000.00. */
export const MAX_AMOUNT: Record<Currency, number> = { KRW: 100_000_000, USD: 10_000_000 };
export const MAX_BUDGET_KRW = 10_000_000_000;
export const MIN_USD_KRW_RATE = 500;
export const MAX_USD_KRW_RATE = 5000;

export const CURRENCY_SYMBOLS: Record<Currency, string> = { KRW: '₩', USD: '$' };

const MINUS_SIGN = '\u2212';

/** Rounds half up in integers: floating point makes $19.99 × 1350 one won short. */
export function convertToKrw(money: Money, usdKrwRate: number): number {
  if (money.currency === 'KRW') return money.amount;
  const rateHundredths = Math.round(usdKrwRate * 100);
  return Math.floor((money.amount * rateHundredths + 5000) / 10_000);
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Formats without a currency symbol: `13,500` or `9.99`. */
export function formatAmount({ amount, currency }: Money): string {
  return groupThousands(currency === 'KRW' ? String(amount) : (amount / 100).toFixed(2));
}

export function formatMoney({ amount, currency }: Money): string {
  const sign = amount < 0 ? MINUS_SIGN : '';
  const magnitude = formatAmount({ amount: Math.abs(amount), currency });
  return `${sign}${CURRENCY_SYMBOLS[currency]}${magnitude}`;
}

export function formatKrw(amount: number): string {
  return formatMoney({ amount, currency: 'KRW' });
}

export function formatKrwEstimate(money: Money, usdKrwRate: number): string {
  return `≈${formatKrw(convertToKrw(money, usdKrwRate))}`;
}

/** Formats won as `₩13,500` and dollars as `$9.99 (≈₩13,487)`. */
export function formatMoneyWithKrw(money: Money, usdKrwRate: number): string {
  if (money.currency === 'KRW') return formatMoney(money);
  return `${formatMoney(money)} (${formatKrwEstimate(money, usdKrwRate)})`;
}
