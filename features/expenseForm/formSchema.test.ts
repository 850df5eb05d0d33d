import { formSchema, toFormValues } from '@/features/expenseForm/formSchema';
import { buildExpense } from '@/test/support/builders';

test.each([
  ['40 characters ending in Hangul', { name: `${'a'.repeat(39)}풋` }, []],
  ['40 decomposed syllables', { name: '풋'.repeat(40).normalize('NFD') }, []],
  ['40 astral characters', { name: '😀'.repeat(40) }, []],
  ['41 characters', { name: 'a'.repeat(41) }, ['nameTooLong']],
  ['a blank name', { name: ' \u3000' }, ['nameBlank']],
  ['a memo of 201 characters', { memo: 'a'.repeat(201) }, ['memoTooLong']],
  ['an end before the start', { endDate: '2026-12-31' }, ['endBeforeStart']],
  [
    'a won amount switched to dollars',
    { amountText: '550,000', currency: 'USD' },
    ['tooLarge'],
  ],
])('%s', (_, changes, expectedMessages) => {
  const { error } = formSchema.safeParse({
    ...toFormValues(buildExpense(), '2027-01-07'),
    ...changes,
  });
  expect(error?.issues.map(({ message }) => message) ?? []).toEqual(expectedMessages);
});
