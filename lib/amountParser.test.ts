import fc from 'fast-check';
import { formatAmountInput } from '@/lib/amountInput';
import { parseAmount } from '@/lib/amountParser';
import { formatMoney } from '@/lib/money';
import { arbitraryMoney, PROPERTY_OPTIONS } from '@/test/support/arbitraries';

function typeKeyByKey(text) {
  return Array.from(text).reduce(
    (field, key) => formatAmountInput(field, field + key),
    ''
  );
}

describe.each([
  ['unformatted', (text) => text],
  ['pasted', (text) => formatAmountInput('', text)],
  ['typed', typeKeyByKey],
])('%s', (_, enterText) => {
  test.each([
    ['13500', 'KRW', 13_500],
    ['13,500', 'KRW', 13_500],
    ['13,500 원', 'KRW', 13_500],
    ['₩13,500', 'KRW', 13_500],
    ['\\13,500', 'KRW', 13_500],
    ['13 500', 'KRW', 13_500],
    ['13500.00', 'KRW', 13_500],
    ['1.234.567', 'KRW', 1_234_567],
    ['１３５００', 'KRW', 13_500],
    ['1만 3500', 'KRW', 13_500],
    ['1만3천5백원', 'KRW', 13_500],
    ['55만', 'KRW', 550_000],
    ['1.5만', 'KRW', 15_000],
    ['5천', 'KRW', 5000],
    ['3천만', 'KRW', 30_000_000],
    ['100,000,000', 'KRW', 100_000_000],
    ['9.99', 'USD', 999],
    ['$9.99', 'USD', 999],
    ['9,99', 'USD', 999],
    ['.5', 'USD', 50],
    ['1,234', 'USD', 123_400],
    ['1234,56', 'USD', 123_456],
    ['1.234,56', 'USD', 123_456],
  ])('%s in %s is %i minor units', (text, currency, amount) => {
    expect(parseAmount(enterText(text), currency)).toEqual({ ok: true, amount });
  });

  test.each([
    ['', 'KRW', 'empty'],
    ['0', 'KRW', 'notPositive'],
    ['-5000', 'KRW', 'notPositive'],
    ['1e5', 'KRW', 'notANumber'],
    ['1만 2만', 'KRW', 'notANumber'],
    ['3~4만', 'KRW', 'range'],
    ['100,000,001', 'KRW', 'tooLarge'],
    ['100000.01', 'USD', 'tooLarge'],
    ['13.5', 'KRW', 'wonDecimals'],
    ['13.000', 'KRW', 'wonDecimals'],
    ['13,00', 'KRW', 'misplacedComma'],
    ['1,200,00', 'KRW', 'misplacedComma'],
    ['9.999', 'USD', 'centDecimals'],
    ['$10', 'KRW', 'currencyMismatch'],
  ])('%j in %s is rejected as %s', (text, currency, error) => {
    expect(parseAmount(enterText(text), currency)).toEqual({ ok: false, error });
  });
});

test('typing adds thousands separators', () => {
  expect(typeKeyByKey('1234567.8912')).toBe('1,234,567.8912');
});

test('deleting a digit does not turn a separator into a decimal comma', () => {
  expect(formatAmountInput('1,350', '1,35')).toBe('135');
});

test('pasting a decimal comma over a grouped number keeps it', () => {
  expect(formatAmountInput('9,000', '9,99')).toBe('9,99');
});

test('every formatted amount parses back, also when typed', () => {
  fc.assert(
    fc.property(arbitraryMoney, ({ amount, currency }) => {
      const text = typeKeyByKey(formatMoney({ amount, currency }));
      expect(parseAmount(text, currency)).toEqual({ ok: true, amount });
    }),
    PROPERTY_OPTIONS
  );
});
