import fc from 'fast-check';
import { convertToKrw, formatKrw, formatMoneyWithKrw } from '@/lib/money';
import { arbitraryAmount, PROPERTY_OPTIONS } from '@/test/support/arbitraries';

test.each([
  [999, '$9.99 (≈₩13,487)'],
  [1999, '$19.99 (≈₩26,987)'],
  [1000, '$10.00 (≈₩13,500)'],
  [10_000_000, '$100,000.00 (≈₩135,000,000)'],
])('formats %i cents at 1350 as %s', (amount, expected) => {
  expect(formatMoneyWithKrw({ amount, currency: 'USD' }, 1350)).toBe(expected);
});

test('formats a negative amount with U+2212', () => {
  expect(formatKrw(-7000)).toBe('\u2212₩7,000');
});

test('conversion equals exact half-up rounding', () => {
  const arbitraryRateHundredths = fc.integer({ min: 50_000, max: 500_000 });
  fc.assert(
    fc.property(arbitraryAmount, arbitraryRateHundredths, (amount, rateHundredths) => {
      const product = BigInt(amount) * BigInt(rateHundredths);
      const expected = product / 10_000n + (product % 10_000n >= 5000n ? 1n : 0n);
      expect(convertToKrw({ amount, currency: 'USD' }, rateHundredths / 100)).toBe(
        Number(expected)
      );
    }),
    PROPERTY_OPTIONS
  );
});
