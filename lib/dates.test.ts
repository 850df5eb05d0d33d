import {
  addMonths,
  countDaysBetween,
  getMonth,
  getWeekday,
  isValidDate,
  toIsoDate,
} from '@/lib/dates';

test('the month after January 31 is February', () => {
  expect(addMonths(getMonth('2027-01-31'), 1)).toBe('2027-02');
});

test('a payment on the next calendar day is one day away at 23:30', () => {
  expect(countDaysBetween(toIsoDate(new Date('2027-07-20T23:30')), '2027-07-21')).toBe(1);
});

test.each([
  ['America/Los_Angeles', '2027-03-13', '2027-03-15'],
  ['America/Los_Angeles', '2027-11-06', '2027-11-08'],
  ['America/Santiago', '2027-09-05', '2027-09-07'],
])(
  'counts calendar days across a daylight saving change in %s on %s',
  (timeZone, fromDate, toDate) => {
    setTimeZone(timeZone);
    expect(countDaysBetween(fromDate, toDate)).toBe(2);
  }
);

test.each([
  ['Asia/Seoul', '2027-02-28T15:30:00Z'],
  ['America/Los_Angeles', '2027-03-01T08:30:00Z'],
])('00:30 on March 1 in %s is March 1', (timeZone, instant) => {
  setTimeZone(timeZone);
  expect(toIsoDate(new Date(instant))).toBe('2027-03-01');
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2100-02-29', false],
  ['1989-12-31', false],
  ['2101-01-01', false],
  ['2027-1-5', false],
])('isValidDate(%s) is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});

test('Sunday is weekday 0', () => {
  expect(getWeekday('2027-01-03')).toBe(0);
});
