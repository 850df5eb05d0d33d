import fc from 'fast-check';
import { planNotifications } from '@/features/reminders/reminderPlan';
import { getAnnouncedPayments } from '@/features/reminders/scheduleLog';
import { I18N_INSTANCES } from '@/locales/i18n';
import { arbitraryExpense, PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { buildExpense } from '@/test/support/builders';
import { ReminderHarness, setLocalTime } from '@/test/support/reminderHarness';

jest.useFakeTimers();
jest.spyOn(console, 'warn').mockImplementation();

const HOUR_MS = 3_600_000;
const EXPENSE_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const arbitraryId = fc.constantFrom(...EXPENSE_IDS);

const EVENTS = {
  save: {
    argument: fc.tuple(arbitraryId, arbitraryExpense),
    apply: ({ store }, [id, expense]) =>
      store.actions.saveRecords({ expenses: [{ ...expense, id, name: id }] }),
  },
  delete: {
    argument: arbitraryId,
    apply: ({ store }, id) => store.actions.deleteExpense(id),
  },
  toggle: {
    argument: arbitraryId,
    apply: ({ store }, id) => {
      const matches = store.getState().expenses.filter((expense) => expense.id === id);
      return store.actions.saveRecords({
        expenses: matches.map((expense) => ({
          ...expense,
          reminderOn: !expense.reminderOn,
        })),
      });
    },
  },
  changeReminderHour: {
    argument: fc.nat(23),
    apply: ({ store }, reminderHour) => store.actions.updateSettings({ reminderHour }),
  },
  advanceClock: {
    argument: fc.record({
      hourCount: fc.oneof(fc.nat(12), fc.nat(30), fc.nat(900)),
      isPunctual: fc.boolean(),
    }),
    apply: ({ scheduler }, { hourCount, isPunctual }) => {
      jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
      if (isPunctual) scheduler.deliverDue();
    },
  },
  changeTimeZone: {
    argument: fc.constantFrom(
      'Asia/Seoul',
      'America/Los_Angeles',
      'Europe/London',
      'Pacific/Auckland'
    ),
    apply: (_, timeZone) => setTimeZone(timeZone),
  },
  changePermission: {
    argument: fc.constantFrom('granted', 'granted', 'denied'),
    apply: ({ scheduler }, permission) => Object.assign(scheduler, { permission }),
  },
  failScheduler: {
    argument: fc.nat(20),
    apply: ({ scheduler }, failureCount) => Object.assign(scheduler, { failureCount }),
  },
  forceStop: {
    argument: fc.constant(null),
    apply: async (phone) => {
      await phone.sync.requestSync();
      phone.scheduler.dropAlarms();
      await phone.launch();
    },
  },
};

const arbitraryEvents = fc.array(
  fc.oneof(
    ...Object.entries(EVENTS).map(([type, { argument }]) =>
      fc.record({ type: fc.constant(type), argument, microtaskCount: fc.nat(400) })
    )
  ),
  { maxLength: 30, size: 'max' }
);

/** Starts a sync after each event and lets it run only partly, so that syncs overlap. */
async function runEvents(events) {
  setTimeZone('Asia/Seoul');
  setLocalTime('2027-01-07T08:00');
  const expenses = EXPENSE_IDS.map((id, index) =>
    buildExpense({ id, name: id, billingDay: 8 + (index % 5) })
  );
  const phone = await new ReminderHarness(expenses).launch();

  for (const { type, argument, microtaskCount } of events) {
    await EVENTS[type].apply(phone, argument);
    phone.sync.requestSync();
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
  }

  Object.assign(phone.scheduler, { permission: 'granted', failureCount: 0 });
  await phone.sync.requestSync();
  return phone;
}

const listFuturePending = ({ scheduler }) =>
  scheduler.getPending().filter(({ fireAt }) => fireAt > Date.now());
const describeAll = (notifications) =>
  notifications.map(({ id, fireAt, body }) => `${id} ${fireAt} ${body}`).sort();

function assertAfterAnyEvents(assertOutcome) {
  return fc.assert(
    fc.asyncProperty(arbitraryEvents, async (events) =>
      assertOutcome(await runEvents(events))
    ),
    PROPERTY_OPTIONS
  );
}

test('after a successful sync, the future notifications equal the plan', () =>
  assertAfterAnyEvents((phone) => {
    const now = Date.now();
    const plan = planNotifications({
      ...phone.store.getState(),
      now,
      announced: getAnnouncedPayments(phone.sync.state.getState().scheduleLog, now),
      capacity: phone.scheduler.capacity,
      t: I18N_INSTANCES.en.t,
    });
    expect(describeAll(listFuturePending(phone))).toEqual(describeAll(plan));
  }));

test('after a successful sync, every future notification has a live alarm', () =>
  assertAfterAnyEvents((phone) => {
    const expected = listFuturePending(phone);
    phone.advanceTo('2040-01-01T00:00');
    expect(
      expected.filter((notification) => !phone.scheduler.delivered.includes(notification))
    ).toEqual([]);
  }));

test('no payment is announced twice', () =>
  assertAfterAnyEvents((phone) => {
    phone.advanceTo('2040-01-01T00:00');
    const announcements = phone.scheduler.delivered
      .filter(({ title }) => title === 'Payment tomorrow')
      .flatMap(({ paymentDate, body }) =>
        body.split('\n').map((line) => `${paymentDate} ${line.split(' · ')[0]}`)
      );
    expect(announcements).toEqual([...new Set(announcements)]);
  }));
