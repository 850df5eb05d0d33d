import { screen } from '@testing-library/react-native';
import { UnsupportedSchemaError } from '@/database/repository';
import * as totals from '@/lib/totals';
import { buildExpense } from '@/test/support/builders';
import { createTestServices, pressButton, renderApp } from '@/test/support/renderApp';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

test.each([
  ["Couldn't open your data", new Error('disk I/O error')],
  ['Update Jeonnal', new UnsupportedSchemaError(2, 1)],
])('"%s" offers a retry that finds the data whole', async (expectedTitle, error) => {
  const services = createTestServices([buildExpense()]);
  jest.spyOn(services.repository, 'loadHousehold').mockRejectedValueOnce(error);
  await renderApp(services);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByTestId('month-total')).toHaveTextContent('₩13,500');
});

test('a render error gets a recovery screen', async () => {
  const sumPayments = jest.spyOn(totals, 'sumPayments').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await renderApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  // React logs the error that the boundary caught.
  console.error.mockClear();
  sumPayments.mockRestore();
  await pressButton('Try again');
  expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
});
