import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createEmptyHousehold } from '@/lib/household';
import { buildExpense, CARD, PETS } from '@/test/support/builders';
import {
  createTestServices,
  fillField,
  getControl,
  loadExpenses,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@/test/support/renderApp';
import { PALETTES } from '@/theme/colors';

const EXPENSE = buildExpense({ categoryId: PETS.id, paymentMethodId: CARD.id });

async function openSettings(settings) {
  const services = createTestServices([EXPENSE], settings);
  services.scheduler.permission = 'granted';
  await renderApp(services);
  await openTab(settings?.language === 'ko' ? '설정' : 'Settings');
  return services;
}

test('a stored dark theme is the only one that is ever applied', async () => {
  const { system } = await openSettings({ theme: 'dark' });
  expect(system.setNativeTheme.mock.calls).toEqual([['dark']]);
  expect(setBackgroundColorAsync.mock.calls).toEqual([[PALETTES.dark.canvas]]);
});

test('a theme change recolours text and the navigation bar', async () => {
  await openSettings();
  await pressControl('radio', 'Dark');
  expect(screen.getByText('Haptics')).toHaveStyle({ color: PALETTES.dark.text });
  expect(screen.UNSAFE_getByType('NavigationBar').props.style).toBe('light');
});

test('text resolves to native font styles', async () => {
  await openSettings();
  expect(screen.getByText('Appearance')).toHaveStyle({
    fontFamily: 'Pretendard-SemiBold',
    fontSize: 13,
    lineHeight: 17,
  });
});

test.each([true, false])(
  'with hapticsOn %s, the main flows vibrate accordingly',
  async (hapticsOn) => {
    await openSettings({ hapticsOn });
    await pressControl('radio', 'Dark');
    await openTab('Calendar');
    await pressControl('radio', '8');
    await openTab('Analysis');
    await pressButton('Pets');
    await pressControl('switch', 'Reminder for Netflix');
    await pressButton('Add expense');
    await pressButton('Rent');
    await pressButton('Save');
    await fillField('Amount', '1');
    await pressButton('Save');
    await pressButton('Done');
    await pressButton('Netflix');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(Haptics.selectionAsync.mock.calls.length > 0).toBe(hapticsOn);
    expect(Haptics.notificationAsync.mock.calls.length > 0).toBe(hapticsOn);
  }
);

test('a rate outside the range gets an inline error', async () => {
  await openSettings();
  await pressButton('USD→KRW rate');
  await fillField('USD→KRW rate', '499');
  await pressButton('Save');
  expect(screen.getByText('Enter a rate between 500 and 5,000.')).toBeOnTheScreen();
});

test('the reminder time can be set to any minute', async () => {
  const { scheduler } = await openSettings();
  await pressButton('Reminder time');
  await pressControl('radio', '21');
  await pressButton('One minute later');
  await pressButton('Save');
  expect(new Date(scheduler.getPending()[0].fireAt)).toEqual(
    new Date('2027-01-07T21:01')
  );
});

test.each([
  [' ', 'Enter a name.'],
  [' HOUSING', 'That name is already in use.'],
])('the category name %j is refused', async (name, expectedMessage) => {
  await openSettings();
  await pressButton('Categories');
  await pressButton('New category');
  await fillField('Category name', name);
  await pressButton('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('recolouring a built-in category in Korean keeps it translatable', async () => {
  const { repository } = await openSettings({ language: 'ko' });
  await pressButton('카테고리');
  await pressButton('주거');
  await pressControl('radio', '빨강');
  await pressButton('저장');
  expect((await repository.loadHousehold()).categories[1]).toMatchObject({
    name: 'Housing',
    color: '#E0524D',
  });
});

test('deleting a category says how many expenses move to Other', async () => {
  const services = await openSettings();
  await pressButton('Categories');
  await pressButton('Delete Pets');
  expect(screen.getByText('1 expense moves to Other.')).toBeOnTheScreen();
  await pressButton('Delete');
  expect(await loadExpenses(services)).toMatchObject([{ categoryId: 'other' }]);
});

test('"Delete all data" is disabled until the word is typed', async () => {
  await openSettings();
  await pressButton('Delete all data');
  expect(getControl('button', 'Delete all data')).toBeDisabled();
});

test('"Delete all data" leaves no data, notification or cached file', async () => {
  const { repository, scheduler, files } = await openSettings({ theme: 'dark' });
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all data');
  expect(await repository.loadHousehold()).toEqual(createEmptyHousehold());
  expect(scheduler.getPending()).toEqual([]);
  expect(files.clearCachedFiles).toHaveBeenCalled();
});
