import fc from 'fast-check';
import Papa from 'papaparse';
import { serializeCsv } from '@/features/csv/csvExport';
import { I18N_INSTANCES } from '@/locales/i18n';
import { arbitraryExpense, PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { buildExpense, buildHousehold } from '@/test/support/builders';
import { importCsv } from '@/test/support/importCsv';

const exportExpenses = (expenses, language = 'en') =>
  serializeCsv(buildHousehold(expenses), I18N_INSTANCES[language].t);
const omitIds = (expenses) => expenses.map((expense) => ({ ...expense, id: undefined }));

test('the file starts with a byte order mark', () => {
  expect(exportExpenses([], 'ko')).toMatch(/^\uFEFF이름,금액,/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n2', '＝1+1'])(
  'the memo %j cannot run as a formula',
  (memo) => {
    const { data } = Papa.parse(exportExpenses([buildExpense({ memo })]), {
      header: true,
    });
    expect(data[0].Memo).toBe(`'${memo}`);
  }
);

test.each(['en', 'ko'])('an export in %s imports as the same expenses', (language) =>
  fc.assert(
    fc.asyncProperty(fc.array(arbitraryExpense, { minLength: 1 }), async (expenses) => {
      const { records } = await importCsv(
        exportExpenses(expenses, language),
        'utf-8',
        buildHousehold([])
      );
      expect(omitIds(records.expenses)).toEqual(omitIds(expenses));
    }),
    PROPERTY_OPTIONS
  )
);
