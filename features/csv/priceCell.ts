import { RowError } from '@/features/csv/rowError';
import { detectCurrency, parseAmount } from '@/lib/amountParser';
import type { Currency, Money } from '@/lib/model';

/** What a header such as `금액(만원)` or a note such as `단위: 천원` says about amounts. */
export interface AmountDefaults {
  currency: Currency;
  /** A Korean unit that bare numbers are multiplied by, or an empty string. */
  unit: string;
}

export function detectAmountDefaults(header: string, preamble: string): AmountDefaults {
  const note =
    /\(([^()]*)\)/.exec(header.normalize('NFKC'))?.[1] ??
    /단위\s*:?\s*([^\s)]+ ?원?)/.exec(preamble.normalize('NFKC'))?.[1] ??
    '';
  return {
    currency: detectCurrency(note) ?? 'KRW',
    unit: /([십백천만]+) ?원/.exec(note)?.[1] ?? '',
  };
}

function parseCurrencyCell(cell: string): Currency | null {
  if (cell === '') return null;
  const text = cell.normalize('NFKC').replace(/\s/g, '');
  if (/^(krw|won|₩|\\|원|원화)$/i.test(text)) return 'KRW';
  if (/^(usd|(us)?(\$|dollars?)|(미국)?달러)$/i.test(text)) return 'USD';
  throw new RowError('csv.rowErrors.unsupportedCurrency', cell);
}

export function parsePriceCells(
  amountCell: string,
  currencyCell: string,
  defaults: AmountDefaults
): Money {
  if (amountCell === '') throw new RowError('csv.rowErrors.missingAmount');
  if (/[€£¥]/.test(amountCell))
    throw new RowError('csv.rowErrors.unsupportedCurrency', amountCell);

  const currency =
    parseCurrencyCell(currencyCell) ?? detectCurrency(amountCell) ?? defaults.currency;
  const isBareWonNumber =
    currency === 'KRW' && /^[\d.,\s]+$/.test(amountCell.normalize('NFKC'));
  const result = parseAmount(
    isBareWonNumber ? amountCell + defaults.unit : amountCell,
    currency
  );
  if (!result.ok) throw new RowError(`errors.${result.error}`, amountCell);
  return { amount: result.amount, currency };
}
