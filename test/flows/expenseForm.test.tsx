import { screen } from '@testing-library/react-native';
import { buildExpense } from '@/test/support/builders';
import {
  createTestServices,
  doublePressButton,
  fillField,
  getControl,
  getField,
  loadExpenses,
  pressButton,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';

describe('the manual form', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Add manually');
    await fillField('Name', 'Rent');
    await fillField('Amount', '550000');
  });

  test('a double tap on Save stores one expense', async () => {
    await doublePressButton('Save');
    expect(await loadExpenses(services)).toMatchObject([
      {
        name: 'Rent',
        amount: 550_000,
        billingDay: 7,
        startDate: '2027-01-01',
        categoryId: 'other',
      },
    ]);
  });

  test('a failed write shows the message and keeps the inputs', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    services.repository.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getField('Amount')).toHaveDisplayValue('550,000');
  });

  test('cancelling asks before it drops the edits', async () => {
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(getField('Name')).toHaveDisplayValue('Rent');
  });

  test('switching the currency validates the typed number again', async () => {
    await pressControl('radio', 'USD');
    expect(screen.getByText(/at most ₩100,000,000 or \$100,000/)).toBeOnTheScreen();
  });

  test('a free trial sets the first charge', async () => {
    await pressButton('End date and free trial');
    await pressButton('Free until');
    await pressButton('Next month');
    await pressControl('radio', '10');
    await pressButton('Save');
    expect(await loadExpenses(services)).toMatchObject([
      { trialEndDate: '2027-02-10', billingDay: 10 },
    ]);
  });

  test('a one-time expense is saved on the picked date', async () => {
    await pressControl('radio', 'One-time');
    await pressButton('Date');
    await pressControl('radio', '20');
    await pressButton('Save');
    expect(await loadExpenses(services)).toMatchObject([
      { date: '2027-01-20', startDate: '2027-01-20', billingDay: null },
    ]);
  });
});

describe('presets', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Add from presets');
  });

  test('tap, type and Save reaches the Dashboard total', async () => {
    await pressButton('Netflix');
    expect(getField('Amount')).toHaveProp('autoFocus', true);
    await fillField('Amount', '13500');
    await pressButton('Save');
    await pressButton('Done');
    expect(screen.getByTestId('month-total')).toHaveTextContent('₩13,500');
  });

  test('a double tap creates one expense without an amount', async () => {
    await doublePressButton('Netflix');
    expect(await loadExpenses(services)).toMatchObject([
      { presetKey: 'netflix', amount: null, billingDay: 7 },
    ]);
  });

  test('Later keeps the expense and the Dashboard offers to finish it', async () => {
    await pressButton('Netflix');
    await pressButton('Later');
    await pressButton('Done');
    expect(getControl('button', 'Add amount')).toBeOnTheScreen();
  });

  test('Undo after Later removes the expense', async () => {
    await pressButton('Netflix');
    await pressButton('Later');
    await pressButton('Undo');
    expect(await loadExpenses(services)).toEqual([]);
  });

  test('a yearly preset asks for its month', async () => {
    await fillField('Search services and bills', 'car ins');
    await pressButton('Car insurance');
    await fillField('Amount', '780000');
    await pressButton('Save');
    await pressControl('radio', 'Mar 2027');
    expect(await loadExpenses(services)).toMatchObject([
      { amount: 780_000, intervalMonths: 12, startDate: '2027-03-01' },
    ]);
  });

  test('a search without results offers to add the name manually', async () => {
    await fillField('Search services and bills', 'Piano 2');
    await pressButton('Add “Piano 2” manually');
    expect(getField('Name')).toHaveDisplayValue('Piano 2');
  });
});

test('deleting from an edited form returns to the Dashboard', async () => {
  await renderApp(createTestServices([buildExpense()]));
  await pressButton('Netflix');
  await pressButton('Edit');
  await fillField('Memo', 'Unsaved');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
});
