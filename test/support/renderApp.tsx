import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { App } from '@/app/App';
import { resetViewState } from '@/store/viewStore';
import { FakeScheduler } from '@/test/fakes/fakeScheduler';
import { MemoryRepository } from '@/test/fakes/memoryRepository';
import { buildHousehold } from '@/test/support/builders';
import { matchLabel } from '@/test/support/matchLabel';

const appStateListeners = new Set<(state: string) => void>();

export function createTestServices(expenses = [], settings = {}) {
  return {
    repository: new MemoryRepository(buildHousehold(expenses, settings)),
    scheduler: new FakeScheduler(),
    files: {
      pickFile: jest.fn(),
      shareFile: jest.fn(),
      clearCachedFiles: jest.fn(async () => {}),
    },
    system: {
      setNativeTheme: jest.fn(),
      openAppSettings: jest.fn(async () => {}),
      openExactAlarmSettings: jest.fn(async () => {}),
      openBatterySettings: jest.fn(async () => {}),
    },
    SheetTextInput: TextInput,
  };
}

/** Runs `action`, then the promises and short timers that it started. */
export async function runAndFlush(action: () => unknown = () => {}) {
  await act(async () => {
    action();
  });
  await act(() => jest.advanceTimersByTimeAsync(300));
}

export async function renderApp(services = createTestServices()) {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  resetViewState();
  render(<App services={services} />);
  await runAndFlush();
  return services;
}

export function returnToForeground() {
  return runAndFlush(() => {
    for (const listener of appStateListeners) listener('active');
  });
}

export function getControl(role: string, label: string) {
  return screen.getAllByRole(role, { name: matchLabel(label) })[0];
}

export function pressControl(role: string, label: string) {
  return runAndFlush(() => fireEvent.press(getControl(role, label)));
}

export const pressButton = (label: string) => pressControl('button', label);
export const openTab = (label: string) => pressControl('tab', label);

export function doublePressButton(label: string) {
  const button = getControl('button', label);
  return runAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function getField(label: string) {
  return screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
}

export function fillField(label: string, text: string) {
  return runAndFlush(() => fireEvent.changeText(getField(label), text));
}

export async function loadExpenses({ repository }) {
  return (await repository.loadHousehold()).expenses;
}
