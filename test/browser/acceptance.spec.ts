import type { Locator } from '@playwright/test';
import type { AppDriver } from '@/test/browser/appDriver';
import { expect, test } from '@/test/browser/fixtures';
import { PALETTES } from '@/theme/colors';

const DOLLAR_ITEM = { name: 'Cloud', amount: '10', currency: 'USD' } as const;
const DUE_TOMORROW = { name: 'Piano', amount: '150000', billingDay: '8' };

async function expectTextColor(locator: Locator, hex: string) {
  const channels = [...Buffer.from(hex.slice(1), 'hex')];
  await expect(locator).toHaveCSS('color', `rgb(${channels.join(', ')})`);
}

async function expectMonthTotal(app: AppDriver, expectedText: string) {
  await app.openTab('Dashboard');
  await expect(app.getMonthTotal()).toHaveText(expectedText);
}

test.beforeEach(({ app }) => app.launch());

test('1. Fresh install, open app', async ({ app }) => {
  await expect(app.getText('No expenses yet')).toBeVisible();
  await expect(app.getMonthTotal()).toHaveText('₩0');
});

test('2. Empty app, tap a streaming preset, enter 13,500, save', async ({
  app,
  page,
}) => {
  await app.pressButton('Add from presets');
  await app.pressButton('Netflix');
  await expect(app.getControl('textbox', 'Amount')).toBeFocused();
  await page.keyboard.type('13,500');
  await app.pressButton('Save');
  await app.pressButton('Done');
  await expect(app.getMonthTotal()).toHaveText('₩13,500');
  await app.openTab('Expenses');
  await expect.poll(() => app.listExpenseNames()).toEqual(['Netflix']);
});

test('3. Rate set to 1350, add a $10 monthly item', async ({ app }) => {
  await app.setNumberSetting('USD→KRW rate', '1350');
  await app.openTab('Expenses');
  await app.addManually(DOLLAR_ITEM);
  await expect(app.getText('$10.00 (≈₩13,500)')).toBeVisible();
  await expectMonthTotal(app, '₩13,500');
});

test('4. Budget set to 20,000 with the items from checks 2 and 3', async ({ app }) => {
  await app.addPreset('Netflix', '13,500');
  await app.addManually(DOLLAR_ITEM);
  await app.setNumberSetting('Monthly budget', '20,000');
  await app.openTab('Dashboard');
  await expectTextColor(app.getText('−₩7,000'), PALETTES.light.danger);
});

test('5. Recurring item on day 31, view February in the Calendar', async ({ app }) => {
  await app.addManually({ name: 'Rent', amount: '550000', billingDay: '31 · Last day' });
  await app.openTab('Calendar');
  await app.pressButton('Next month');
  const getDots = (day: string) =>
    app.getControl('radio', day).getByTestId('day-dots').locator('> *');
  await expect(getDots('28, Sun, Feb 28')).toHaveCount(1);
  await expect(getDots('27')).toHaveCount(0);
});

test('6. Reminder on, item due tomorrow, device time set to today 08:59', async ({
  app,
  page,
}) => {
  await app.addManually(DUE_TOMORROW);
  const banner = page.getByRole('button', { name: 'Payment tomorrow Piano · ₩150,000' });
  await page.clock.setSystemTime('2027-01-07T08:59:00+09:00');
  await page.clock.runFor(1000);
  await expect(banner).toBeHidden();
  await page.clock.fastForward(60_000);
  await banner.click();
  await expect(app.getControl('heading', 'Piano')).toBeVisible();
  await expect(app.getText('Next payment')).toBeVisible();
});

test('7. Toggle the bell off on that item', async ({ app }) => {
  await app.addManually(DUE_TOMORROW);
  await expect.poll(() => app.listPending()).not.toEqual([]);
  await app.openTab('Expenses');
  await app.getControl('switch', 'Reminder for Piano').click();
  await expect.poll(() => app.listPending()).toEqual([]);
});

test('8. Add a one-time expense dated this month', async ({ app }) => {
  await app.addManually({ name: 'Gift', amount: '50000', isOneTime: true });
  await expectMonthTotal(app, '₩50,000');
  await app.openTab('Analysis');
  await app.pressButton('Next month');
  await expect(app.getText('No payments this month')).toBeVisible();
});

test('9. Two items on different payment methods', async ({ app }) => {
  await app.addManually({ name: 'Rent', amount: '550000', newMethod: 'Card A' });
  await app.addManually({ ...DOLLAR_ITEM, newMethod: 'Card B' });
  await expectMonthTotal(app, '₩563,500');
  await app.openTab('Analysis');
  const bars = app.getControl('group', 'By payment method').getByRole('button');
  await expect(bars).toHaveText(['Card A₩550,000', 'Card B₩13,500']);
});

test('10. Type part of a name into search', async ({ app }) => {
  await app.addManually({ name: 'Music club', amount: '9900' });
  await app.addManually(DOLLAR_ITEM);
  await app.addManually({ name: 'Art class', amount: '17000', billingDay: '20' });
  await app.addManually({ name: 'Rent', amount: '550000' });
  await app.openTab('Expenses');
  await app.fillField('Search name or memo', 'CL');
  await app.pickInSheet('Next payment', 'Amount high to low');
  await expect
    .poll(() => app.listExpenseNames())
    .toEqual(['Art class', 'Cloud', 'Music club']);
});

test('11. Theme set to dark while the system is light', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await app.openTab('Settings');
  const title = app.getControl('heading', 'Settings');
  await app.selectOption('Dark');
  await expectTextColor(title, PALETTES.dark.text);
  await app.selectOption('System');
  await expectTextColor(title, PALETTES.light.text);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectTextColor(title, PALETTES.dark.text);
});

test('12. Airplane mode, add, edit and delete an item', async ({ app, context }) => {
  await context.setOffline(true);
  await app.addPreset('Netflix', '13,500');
  await app.pressButton('Netflix');
  await app.pressButton('Edit');
  await app.fillField('Amount', '17000');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expectMonthTotal(app, '₩17,000');
  await app.pressButton('Netflix');
  await app.pressButton('Delete');
  await app.confirmSheet('Delete');
  await expect(app.getText('No expenses yet')).toBeVisible();
});
