import dayjs from 'dayjs';
import { planNotifications } from '@/features/reminders/reminderPlan';
import { DEFAULT_SETTINGS } from '@/lib/household';
import { I18N_INSTANCES } from '@/locales/i18n';
import { buildExpense, buildOneTimeExpense } from '@/test/support/builders';

function createPlan(expenses, localTime, { settings = {}, language = 'en' } = {}) {
  return planNotifications({
    expenses,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    now: new Date(localTime).getTime(),
    announced: new Map(),
    capacity: 60,
    t: I18N_INSTANCES[language].t,
  });
}

const formatFireTime = ({ fireAt }) => dayjs(fireAt).format('YYYY-MM-DDTHH:mm');

test.each([
  ['day 8, a minute before its time', 8, '2027-01-07T08:59', '2027-01-07T09:00'],
  ['day 8, at its time', 8, '2027-01-07T09:00', '2027-02-07T09:00'],
  ['day 1', 1, '2027-02-10T12:00', '2027-02-28T09:00'],
  ['day 1 in a leap year', 1, '2028-02-10T12:00', '2028-02-29T09:00'],
  ['day 1 across the new year', 1, '2027-12-10T12:00', '2027-12-31T09:00'],
  ['day 29', 29, '2027-02-10T12:00', '2027-02-27T09:00'],
  ['day 29 in a leap year', 29, '2028-02-10T12:00', '2028-02-28T09:00'],
  ['day 30 after February', 30, '2027-03-01T12:00', '2027-03-29T09:00'],
  ['day 31 in April', 31, '2027-04-10T12:00', '2027-04-29T09:00'],
])('the reminder for %s', (_, billingDay, localTime, expectedTime) => {
  expect(formatFireTime(createPlan([buildExpense({ billingDay })], localTime)[0])).toBe(
    expectedTime
  );
});

test.each([
  ['starts', 15, 9, '2027-03-01T12:00', '2027-03-14T16:00:00.000Z'],
  ['skips the reminder hour', 15, 2, '2027-03-01T12:00', '2027-03-14T10:00:00.000Z'],
  ['ends', 8, 9, '2027-11-01T12:00', '2027-11-07T17:00:00.000Z'],
])(
  'the reminder on the day that daylight saving %s',
  (_, billingDay, reminderHour, localTime, expectedInstant) => {
    setTimeZone('America/Los_Angeles');
    const [reminder] = createPlan([buildExpense({ billingDay })], localTime, {
      settings: { reminderHour },
    });
    expect(new Date(reminder.fireAt).toISOString()).toBe(expectedInstant);
  }
);

test.each([
  ['en', 'Payment tomorrow'],
  ['ko', '내일 결제 예정'],
])('the text in %s', (language, title) => {
  const expense = buildExpense({ name: 'ChatGPT', amount: 1999, currency: 'USD' });
  expect(createPlan([expense], '2027-01-07T08:00', { language })[0]).toMatchObject({
    title,
    body: 'ChatGPT · $19.99 (≈₩26,987)',
  });
});

test.each([
  ['with the bell off', buildExpense({ reminderOn: false })],
  ['without an amount', buildExpense({ amount: null })],
  [
    'that is paused',
    buildExpense({ pauses: [{ fromDate: '2027-01-01', resumeDate: null }] }),
  ],
  ['that is one-time and due today', buildOneTimeExpense('2027-01-07')],
])('an expense %s gets nothing', (_, expense) => {
  expect(createPlan([expense], '2027-01-07T08:00')).toEqual([]);
});

test('a one-time expense gets one reminder and no final notice', () => {
  expect(
    createPlan([buildOneTimeExpense('2029-05-01')], '2027-01-07T08:00')
  ).toMatchObject([{ kind: 'reminder' }]);
});

test('a standby notice has a line per payment and belongs to no expense', () => {
  const plan = createPlan(
    [buildExpense(), buildExpense({ name: 'Rent', amount: 550_000 })],
    '2027-01-07T08:00'
  );
  expect(plan[2]).toMatchObject({
    expenseId: null,
    paymentDate: '2027-02-08',
    body: 'Rent · ₩550,000\nNetflix · ₩13,500',
  });
});

test('100 expenses under the iOS cap give the 59 soonest reminders and the final notice', () => {
  const expenses = Array.from({ length: 100 }, (_, index) =>
    buildExpense({ billingDay: 29 - (index % 20) })
  );
  const plan = createPlan(expenses, '2027-01-07T12:00');
  expect(plan.map(({ kind }) => kind)).toEqual([...Array(59).fill('reminder'), 'final']);
  expect(plan.slice(-2).map(formatFireTime)).toEqual([
    '2027-01-20T09:00',
    '2027-01-20T09:00',
  ]);
});
