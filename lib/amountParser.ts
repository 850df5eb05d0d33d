import type { Currency } from '@/lib/model';
import { MAX_AMOUNT } from '@/lib/money';

export type AmountError =
  | 'empty'
  | 'notANumber'
  | 'notPositive'
  | 'range'
  | 'tooLarge'
  | 'wonDecimals'
  | 'centDecimals'
  | 'misplacedComma'
  | 'currencyMismatch';

export type AmountResult =
  { ok: true; amount: number } | { ok: false; error: AmountError };

// CP949 stores the won sign at the backslash's code point.
const CURRENCY_MARKERS: Record<Currency, RegExp> = {
  KRW: /^(?:₩|\\|krw)|(?:원|₩|won|krw)$/g,
  USD: /^(?:us\$|\$|usd)|(?:달러|불|\$|usd)$/g,
};

/** Descending, because the coefficient of a unit can contain smaller units (`3천만`). */
const KOREAN_UNITS = [
  { symbol: '억', exponent: 8 },
  { symbol: '만', exponent: 4 },
  { symbol: '천', exponent: 3 },
  { symbol: '백', exponent: 2 },
  { symbol: '십', exponent: 1 },
];

/** Each pattern captures the integer part and the fraction. The first match wins. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.56
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 234,56
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/, // 1234.56 and 9,99
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,56
  /^([1-9]\d{0,2}(?:,\d{3})+),(\d{1,2})$/, // 1234,56 after live grouping
];

function normalizeAmountText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Returns the currency that a symbol or word in `text` names, if any. */
export function detectCurrency(text: string): Currency | null {
  const normalized = normalizeAmountText(text);
  if (normalized.match(CURRENCY_MARKERS.USD)) return 'USD';
  if (normalized.match(CURRENCY_MARKERS.KRW)) return 'KRW';
  return null;
}

function splitDecimal(text: string): { integer: string; fraction: string } | null {
  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(text);
    if (match) {
      const [, integer = '', fraction = ''] = match;
      return { integer: integer.replace(/\D/g, ''), fraction };
    }
  }
  return null;
}

/** Returns the value of `text` × 10^`exponent`, or NaN if `text` is malformed. */
function evaluateNumber(text: string, exponent: number): number {
  const unit = KOREAN_UNITS.find(({ symbol }) => text.includes(symbol));
  if (!unit) {
    const decimal = splitDecimal(text);
    // Scaling in exponent notation is exact, unlike multiplication (19.99 * 100).
    return decimal ? Number(`${decimal.integer}.${decimal.fraction}e${exponent}`) : NaN;
  }

  const parts = text.split(unit.symbol).map((part) => part.trim());
  const coefficient = evaluateNumber(parts[0] || '1', exponent + unit.exponent);
  const remainder = evaluateNumber(parts[1] || '0', exponent);
  const isWellFormed = parts.length === 2 && remainder < 10 ** (exponent + unit.exponent);
  return isWellFormed ? coefficient + remainder : NaN;
}

function findSyntaxError(numberText: string, currency: Currency): AmountError | null {
  if (numberText === '') return 'empty';
  if (detectCurrency(numberText)) return 'currencyMismatch';
  if (/^[-−–]/.test(numberText)) return 'notPositive';
  if (/\d.*[~〜∼–-].*\d/.test(numberText)) return 'range';
  // `13,00` won is a mistyped `13,000`, not 13 won with a decimal comma.
  if (currency === 'KRW' && /^\d{1,3}(,\d{3})*,(\d{1,2}|\d{4,})$/.test(numberText)) {
    return 'misplacedComma';
  }
  return null;
}

/** Parses a typed or pasted amount into the minor units of `currency`. */
export function parseAmount(
  text: string,
  currency: Currency,
  maxAmount = MAX_AMOUNT[currency]
): AmountResult {
  const numberText = normalizeAmountText(text)
    .replace(CURRENCY_MARKERS[currency], '')
    .trim();
  const syntaxError = findSyntaxError(numberText, currency);
  if (syntaxError) return { ok: false, error: syntaxError };

  const amount = evaluateNumber(numberText, currency === 'USD' ? 2 : 0);
  if (Number.isNaN(amount)) return { ok: false, error: 'notANumber' };
  if (amount === 0) return { ok: false, error: 'notPositive' };
  if (amount > maxAmount) return { ok: false, error: 'tooLarge' };

  // `13.000` is rejected although it is a whole number: it may mean 13 or 13,000.
  const fractionLength = splitDecimal(numberText)?.fraction.length ?? 0;
  if (!Number.isInteger(amount) || fractionLength > 2) {
    return { ok: false, error: currency === 'KRW' ? 'wonDecimals' : 'centDecimals' };
  }
  return { ok: true, amount };
}
