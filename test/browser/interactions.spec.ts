import type { Locator } from '@playwright/test';
import { expect, test } from '@/test/browser/fixtures';
import { buildExpense, buildHousehold } from '@/test/support/builders';

async function swipeLeft(locator: Locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + 20, y + height / 2, { steps: 15 });
  await mouse.up();
}

test.describe('gestures', () => {
  test.beforeEach(({ app }) =>
    app.launchWith(
      buildHousehold([
        buildExpense({ name: 'Rent', amount: 300_000, categoryId: 'housing' }),
        buildExpense({ name: 'Phone', amount: 100_000, categoryId: 'telecom' }),
      ])
    )
  );

  test('swiping a row reveals Delete', async ({ app }) => {
    await app.openTab('Expenses');
    await swipeLeft(app.getButton('Rent'));
    await app.pressButton('Delete');
    await app.confirmSheet('Delete');
    await expect.poll(() => app.listExpenseNames()).toEqual(['Phone']);
  });

  test('swiping a row does not open it', async ({ app }) => {
    await app.openTab('Expenses');
    await swipeLeft(app.getButton('Rent'));
    await app.getButton('Edit').click({ trial: true });
    await expect(app.getControl('heading', 'Expenses')).toBeVisible();
  });

  test('a tap on a swiped row only closes it', async ({ app }) => {
    await app.openTab('Expenses');
    await swipeLeft(app.getButton('Rent'));
    await app.getButton('Edit').click({ trial: true });
    await app.getText('₩300,000').click({ force: true });
    await expect(app.getButton('Edit')).toHaveCount(0);
    await expect(app.getControl('heading', 'Expenses')).toBeVisible();
  });

  test('swiping a second row closes the first', async ({ app }) => {
    await app.openTab('Expenses');
    await swipeLeft(app.getButton('Rent'));
    await swipeLeft(app.getButton('Phone'));
    await expect(app.getButton('Delete')).toHaveCount(1);
  });

  test('swiping the top card shows the next twelve months', async ({ app }) => {
    await swipeLeft(app.getMonthTotal());
    await expect(app.getText('₩4,800,000')).toBeInViewport();
    await expect(app.getText('Monthly average ₩400,000')).toBeInViewport();
  });

  test('a quick tap on a donut segment opens its expenses', async ({ app, page }) => {
    await app.openTab('Analysis');
    await page.getByTestId('donut-chart').click({ position: { x: 37, y: 37 } });
    await expect.poll(() => app.listExpenseNames()).toEqual(['Phone']);
    await expect(app.getButton('Jan 2027, Remove filter')).toBeVisible();
  });
});

test.describe('the form', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.pressButton('Add manually');
  });

  test('a typed decimal comma is read as cents', async ({ app }) => {
    await app.selectOption('USD');
    await app.getControl('textbox', 'Amount').pressSequentially('9,99');
    await expect(app.getText('≈₩13,487')).toBeVisible();
  });

  test('a decimal comma pasted over a grouped amount is read as cents', async ({
    app,
  }) => {
    await app.selectOption('USD');
    await app.fillField('Amount', '9990');
    await app.getControl('textbox', 'Amount').press('ControlOrMeta+A');
    await app.page.keyboard.insertText('9,99');
    await expect(app.getText('≈₩13,487')).toBeVisible();
  });

  test('a sheet grows to show an error below its input', async ({ app }) => {
    await app.pressButton('Payment method');
    await app.pressButton('New method');
    await app.pressButton('Add');
    await expect(app.getText('Enter a name.')).toBeInViewport({ ratio: 1 });
  });

  test('typed digits get live separators', async ({ app }) => {
    const field = app.getControl('textbox', 'Amount');
    await field.pressSequentially('1350000');
    await field.press('Backspace');
    await expect(field).toHaveValue('135,000');
  });

  test('a system theme change keeps the input', async ({ app, page }) => {
    await app.fillField('Name', 'Half typed');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
    await expect(app.getControl('textbox', 'Name')).toHaveValue('Half typed');
  });

  test('a double click on Save adds one expense that survives a reload', async ({
    app,
  }) => {
    await app.fillField('Name', 'Rent');
    await app.fillField('Amount', '55만');
    await app.getButton('Save').dblclick();
    await expect(app.getText('Rent added')).toBeVisible();
    await app.launch();
    await expect(app.getMonthTotal()).toHaveText('₩550,000');
  });
});

test('the search field keeps its focus when a search scrolls the list back', async ({
  app,
  page,
}) => {
  const expenses = Array.from({ length: 40 }, (_, index) =>
    buildExpense({ name: `Bill ${index}` })
  );
  await app.launchWith(buildHousehold(expenses));
  await app.openTab('Expenses');
  await app.getButton('Bill 0').hover();
  await page.mouse.wheel(0, 800);
  await expect(app.getText('40 expenses')).not.toBeInViewport();
  await app.fillField('Search name or memo', 'b');
  await expect(app.getText('40 expenses')).toBeInViewport();
  await expect(app.getControl('textbox', 'Search name or memo')).toBeFocused();
});
