import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildExpense } from '@/test/support/builders';
import {
  createTestServices,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
  runAndFlush,
} from '@/test/support/renderApp';

const NETFLIX = buildExpense({ id: 'netflix' });
const RENT = buildExpense({ name: 'Rent', amount: 550_000 });

function createServicesWith(permission, expenses = [NETFLIX]) {
  const services = createTestServices(expenses);
  services.scheduler.permission = permission;
  return services;
}

test('permission is requested at the first save with a reminder on', async () => {
  const { scheduler } = await renderApp();
  await pressButton('Add from presets');
  await pressButton('Netflix');
  expect(scheduler.permissionRequestCount).toBe(0);
  await fillField('Amount', '13500');
  await pressButton('Save');
  expect(scheduler.permissionRequestCount).toBe(1);
});

test.each(['Dashboard', 'Settings'])(
  'a denied permission shows a banner on %s that opens the settings',
  async (tab) => {
    const { system } = await renderApp(createServicesWith('denied'));
    await openTab(tab);
    await pressButton('Open settings');
    expect(system.openAppSettings).toHaveBeenCalledTimes(1);
  }
);

test('there is no banner while every reminder is off', async () => {
  await renderApp(createServicesWith('denied', [buildExpense({ reminderOn: false })]));
  expect(screen.queryByText('Reminders are blocked')).toBeNull();
});

test('returning with permission granted schedules the reminders', async () => {
  const { scheduler } = await renderApp(createServicesWith('denied'));
  scheduler.permission = 'granted';
  await returnToForeground();
  expect(scheduler.getPending()[0].body).toBe('Netflix · ₩13,500');
});

test('a firing while the app is open schedules the following reminder', async () => {
  const { scheduler } = await renderApp(createServicesWith('granted'));
  jest.setSystemTime(new Date('2027-01-07T09:00'));
  await runAndFlush(() => scheduler.deliverDue());
  expect(scheduler.getPending()[0]).toMatchObject({
    expenseId: 'netflix',
    paymentDate: '2027-02-08',
  });
});

test('a language change rewrites the pending notifications', async () => {
  const { scheduler } = await renderApp(createServicesWith('granted'));
  await openTab('Settings');
  await pressButton('Language');
  await pressControl('radio', '한국어');
  expect(scheduler.getPending()[0].title).toBe('내일 결제 예정');
});

test("Detail says when tomorrow's payment is past its reminder time", async () => {
  jest.setSystemTime(new Date('2027-01-07T12:00'));
  await renderApp(createServicesWith('granted'));
  await pressButton('Netflix');
  expect(
    screen.getByText(/already past its reminder time.\sNext: Sun, Feb 7 at 09:00/)
  ).toBeOnTheScreen();
});

describe('a tap that launches the app', () => {
  function launchByTap(expenses, target) {
    const services = createServicesWith('granted', expenses);
    services.scheduler.tapNotification({
      expenseId: null,
      paymentDate: '2027-02-08',
      ...target,
    });
    return renderApp(services);
  }

  test('opens Detail exactly once', async () => {
    await launchByTap([NETFLIX], { expenseId: 'netflix' });
    expect(screen.getByText('Next payment')).toBeOnTheScreen();
    await pressButton('Back');
    await returnToForeground();
    expect(screen.getByTestId('month-total')).toBeOnTheScreen();
  });

  test('shows a message for a deleted expense', async () => {
    await launchByTap([], { expenseId: 'netflix' });
    expect(screen.getByText('That expense no longer exists')).toBeOnTheScreen();
  });

  test('opens Detail for a standby notice with one payment', async () => {
    await launchByTap([NETFLIX]);
    expect(screen.getByText('Next payment')).toBeOnTheScreen();
  });

  test('opens the day in Calendar for a standby notice with several', async () => {
    await launchByTap([NETFLIX, RENT]);
    expect(screen.getByText('Mon, Feb 8')).toBeOnTheScreen();
    expect(screen.getByTestId('day-total')).toHaveTextContent('₩563,500');
  });
});

describe('the Reminders screen', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(createServicesWith('granted'));
    await pressButton('Reminders');
  });

  test('says until when payments are covered', () => {
    expect(
      screen.getByText(/Payments through Feb 7, 2028 are covered/)
    ).toBeOnTheScreen();
  });

  test("an expense's switch cancels its notifications", async () => {
    await pressControl('switch', 'Netflix');
    expect(services.scheduler.getPending()).toEqual([]);
  });

  test('a test reminder survives a sync', async () => {
    await pressButton('Send a test reminder');
    await returnToForeground();
    expect(services.scheduler.getPending()[0].title).toBe('Test reminder');
  });

  test('has the battery row on Android only', () => {
    expect(screen.queryAllByText('Battery settings')).toHaveLength(
      Platform.OS === 'android' ? 1 : 0
    );
  });
});

if (Platform.OS === 'android') {
  test('returning from the exact alarm page schedules every alarm again', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    const { scheduler } = await renderApp(createServicesWith('granted'));
    const schedule = jest.spyOn(scheduler, 'schedule');
    await pressButton('Reminders');
    await pressButton('Allow exact alarms');
    expect(schedule).toHaveBeenCalledTimes(scheduler.getPending().length);
  });
}
