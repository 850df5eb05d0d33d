import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { buildExpense } from '@/test/support/builders';
import {
  createTestServices,
  openTab,
  pressButton,
  renderApp,
} from '@/test/support/renderApp';

const LENGTH_PROPERTY =
  /^(top|right|bottom|left|gap|fontSize)$|margin|padding|width|height|radius/i;

/** A browser accepts CSS units and ignores unresolved tokens; a phone does neither. */
function isInvalidOnPhone([property, value]) {
  if (value === undefined) return false;
  if (/color$/i.test(property)) return processColor(value) === undefined;
  if (property === 'lineHeight') return typeof value !== 'number' || value < 10;
  return (
    LENGTH_PROPERTY.test(property) &&
    typeof value === 'string' &&
    !/%$|^auto$/.test(value)
  );
}

function listInvalidStyles() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => Object.entries(StyleSheet.flatten(props.style) ?? {}))
    .filter(isInvalidOnPhone);
}

beforeEach(() =>
  renderApp(createTestServices([buildExpense()], { monthlyBudgetKrw: 1 }))
);

test('the tabs have valid native styles', async () => {
  for (const tab of ['Expenses', 'Calendar', 'Analysis', 'Settings']) await openTab(tab);
  expect(listInvalidStyles()).toEqual([]);
});

test('Detail, the form and a sheet have valid native styles', async () => {
  for (const label of ['Netflix', 'Edit', 'Start date']) await pressButton(label);
  expect(listInvalidStyles()).toEqual([]);
});

test('a toast has valid native styles', async () => {
  for (const label of ['Netflix', 'Edit', 'Save']) await pressButton(label);
  expect(screen.getByText('Netflix saved')).toBeOnTheScreen();
  expect(listInvalidStyles()).toEqual([]);
});
