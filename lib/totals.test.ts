import fc from 'fast-check';
import { createYearSummarizer } from '@/lib/totals';
import {
  arbitraryHousehold,
  arbitraryMonth,
  PROPERTY_OPTIONS,
} from '@/test/support/arbitraries';
import { RATE } from '@/test/support/builders';

const arbitraryExpenseVersions = arbitraryHousehold.chain(({ expenses }) =>
  fc.tuple(fc.subarray(expenses), fc.subarray(expenses))
);

test('a summary after a change of expenses equals a fresh one', () => {
  fc.assert(
    fc.property(
      arbitraryExpenseVersions,
      arbitraryMonth,
      ([previous, current], month) => {
        const summarizeYear = createYearSummarizer(RATE);
        summarizeYear(previous, month);
        expect(summarizeYear(current, month)).toEqual(
          createYearSummarizer(RATE)(current, month)
        );
      }
    ),
    PROPERTY_OPTIONS
  );
});
