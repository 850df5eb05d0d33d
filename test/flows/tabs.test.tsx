import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildExpense, CARD } from '@/test/support/builders';
import {
  createTestServices,
  fillField,
  getControl,
  loadExpenses,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '@/test/support/renderApp';

const EXPENSES = [
  buildExpense({ categoryId: 'subscriptions', paymentMethodId: CARD.id }),
  buildExpense({ name: 'Rent', amount: 550_000, billingDay: 25, categoryId: 'housing' }),
];

let services;

beforeEach(async () => {
  services = await renderApp(createTestServices(EXPENSES));
});

test('the Dashboard moves to D-Day at midnight', async () => {
  expect(screen.getByText('D-1')).toBeOnTheScreen();
  jest.setSystemTime(new Date('2027-01-07T23:59:30'));
  await runAndFlush(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByText('D-Day')).toBeOnTheScreen();
});

test('"Set a budget" opens the budget field in Settings', async () => {
  await pressButton('Set a budget');
  await fillField('Monthly budget', '60만');
  await pressButton('Save');
  await openTab('Dashboard');
  expect(screen.getByText('₩36,500')).toBeOnTheScreen();
});

test('a hidden tab shows a change that was made in another', async () => {
  await openTab('Analysis');
  await openTab('Expenses');
  await pressButton('Rent');
  await pressButton('Delete');
  await pressButton('Delete');
  await openTab('Analysis');
  expect(screen.getByTestId('analysis-total')).toHaveTextContent('₩13,500');
});

test('Expenses offers to clear a search without matches', async () => {
  await openTab('Expenses');
  await fillField('Search name or memo', 'abc213');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  await pressButton('Clear search and filters');
  expect(screen.getByText('2 expenses')).toBeOnTheScreen();
});

test('Expenses filters by the None payment method', async () => {
  await openTab('Expenses');
  await pressButton('Payment method');
  await pressControl('checkbox', 'None');
  await pressButton('Done');
  expect(screen.getByText('Rent')).toBeOnTheScreen();
  expect(screen.queryByText('Netflix')).toBeNull();
});

test('a bell keeps its stored value when the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await openTab('Expenses');
  services.repository.failNextWrite();
  await pressControl('switch', 'Reminder for Rent');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getControl('switch', 'Reminder for Rent')).toBeChecked();
});

describe('a row in Expenses', () => {
  async function dragRow(translationX) {
    await runAndFlush(() =>
      fireGestureHandler(getByGestureTestId('row-swipe'), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX, velocityX: 0 },
        { translationX, velocityX: 0 },
      ])
    );
  }

  beforeEach(() => openTab('Expenses'));

  test('shows its actions after a long drag', async () => {
    await dragRow(-120);
    expect(getControl('button', 'Delete')).toBeOnTheScreen();
  });

  test('closes when it is dragged back', async () => {
    await dragRow(-120);
    await dragRow(120);
    expect(screen.queryByText('Delete')).toBeNull();
  });
});

test('a screen reader can delete a row without the swipe', async () => {
  await openTab('Expenses');
  await runAndFlush(() =>
    fireEvent(getControl('button', 'Rent'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Delete' },
    })
  );
  await pressButton('Delete');
  expect(await loadExpenses(services)).toMatchObject([{ name: 'Netflix' }]);
});

test('Calendar lists the payments of a tapped day', async () => {
  await openTab('Calendar');
  await pressControl('radio', '25');
  expect(screen.getByTestId('day-total')).toHaveTextContent('₩550,000');
});

test('Calendar returns to today', async () => {
  await openTab('Calendar');
  await pressButton('Next month');
  await pressButton('Today');
  expect(screen.getByText('Thu, Jan 7')).toBeOnTheScreen();
});

test('an Analysis bar opens its group and clears an older search', async () => {
  await openTab('Expenses');
  await fillField('Search name or memo', 'rent');
  await openTab('Analysis');
  await pressButton('Card A');
  expect(screen.getByTestId('filtered-total')).toHaveTextContent('₩13,500');
});

test('the back button closes only the top sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Rent');
  await pressButton('Pause');
  await pressButton('Resumes on');
  const [, newestListener] = addListener.mock.lastCall;
  await runAndFlush(() => expect(newestListener()).toBe(true));
  expect(screen.queryByText('No date')).toBeNull();
  expect(screen.getByText('Pause payments')).toBeOnTheScreen();
});
