import { parseBudget, parseRate } from '@/features/settings/settingParsers';

const getKey = (key) => key;

test.each([
  ['500', { value: 500 }],
  ['5,000', { value: 5000 }],
  ['1,387.45원', { value: 1387.45 }],
  ['499.99', { error: 'errors.rateRange' }],
  ['5000.01', { error: 'errors.rateRange' }],
  ['', { error: 'errors.rateRange' }],
  ['1350.123', { error: 'errors.rateDecimals' }],
])('the rate %j gives %j', (text, expected) => {
  expect(parseRate(text, getKey)).toEqual(expected);
});

test.each([
  ['120만', { value: 1_200_000 }],
  [' ', { value: null }],
  ['0', { error: 'errors.notPositive' }],
  ['101억', { error: 'errors.budgetTooLarge' }],
])('the budget %j gives %j', (text, expected) => {
  expect(parseBudget(text, getKey)).toEqual(expected);
});
