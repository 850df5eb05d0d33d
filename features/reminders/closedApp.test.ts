import { addDays, countDaysBetween, listMonths, toIsoDate } from '@/lib/dates';
import { formatMoneyWithKrw } from '@/lib/money';
import { buildExpense, listPayments, RATE } from '@/test/support/builders';
import { EXPENSES_2027 } from '@/test/support/household2027';
import { ReminderHarness, setLocalTime } from '@/test/support/reminderHarness';

jest.useFakeTimers();

const CLOSING_DATE = '2027-01-07';
const FIFTEEN_BILLS = Array.from({ length: 15 }, (_, index) =>
  buildExpense({ name: `Bill ${index}`, billingDay: 2 * index + 1 })
);

/** Lists "date line" for each payment whose reminder is due within `dayCount` days. */
function listExpectedLines(expenses, dayCount) {
  return expenses
    .flatMap((expense) => listPayments(expense, listMonths('2027-01', 14)))
    .map((payment) => ({ payment, fireDate: addDays(payment.date, -1) }))
    .filter(
      ({ fireDate }) =>
        fireDate > CLOSING_DATE && fireDate <= addDays(CLOSING_DATE, dayCount)
    )
    .map(
      ({ payment, fireDate }) =>
        `${fireDate} ${payment.expense.name} · ${formatMoneyWithKrw(payment, RATE)}`
    )
    .sort();
}

async function closeAppFor(dayCount, expenses, platform) {
  setLocalTime(`${CLOSING_DATE}T12:00`);
  const phone = await new ReminderHarness(expenses, platform).launch();
  phone.advanceTo(`${addDays(CLOSING_DATE, dayCount)}T12:00`);

  const { delivered } = phone.scheduler;
  const lines = delivered
    .filter(({ title }) => title === 'Payment tomorrow')
    .flatMap(({ fireAt, body }) =>
      body.split('\n').map((line) => `${toIsoDate(fireAt)} ${line}`)
    );
  return { lines: lines.sort(), lastNotification: delivered.at(-1) };
}

describe.each([
  ['15 monthly bills', FIFTEEN_BILLS, 118],
  ['the household of 2027', EXPENSES_2027, 172],
])('%s', (_, expenses, coveredDayCount) => {
  test('200 slots announce every payment of a year once, with its own amount', async () => {
    const { lines } = await closeAppFor(365, expenses, 'android');
    expect(lines).toEqual(listExpectedLines(expenses, 365));
  });

  test(`60 slots leave no gap for ${coveredDayCount} days`, async () => {
    const { lines } = await closeAppFor(365, expenses, 'ios');
    expect(lines).toEqual(listExpectedLines(expenses, coveredDayCount));
  });

  test('the final notice comes at the first uncovered reminder time', async () => {
    const { lastNotification } = await closeAppFor(365, expenses, 'ios');
    expect(lastNotification.title).toBe('Open Jeonnal to keep your reminders');
    expect(countDaysBetween(CLOSING_DATE, toIsoDate(lastNotification.fireAt))).toBe(
      coveredDayCount + 1
    );
  });
});

test.each([
  ['ios', 92, 43],
  ['ios', 365, 76],
  ['android', 365, 158],
])(
  'on %s, %i days announce %i payments of the household of 2027',
  async (platform, dayCount, expectedCount) => {
    expect((await closeAppFor(dayCount, EXPENSES_2027, platform)).lines).toHaveLength(
      expectedCount
    );
  }
);
