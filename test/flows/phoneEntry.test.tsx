import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';
import { SqlJsConnection } from '@/test/fakes/sqlJsConnection';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-notifications', () => require('@/test/fakes/expoNotifications'));

test('the phone entry starts on real SQL with the Expo services', async () => {
  jest.useRealTimers();
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  openDatabaseAsync.mockResolvedValue(await SqlJsConnection.open());
  require('@/index');
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(
    await screen.findByText('No expenses yet', {}, { timeout: 60_000 })
  ).toBeOnTheScreen();
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
  // Cancels the navigator's real timers, which would otherwise fire outside act.
  screen.unmount();
});
