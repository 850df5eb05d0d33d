import type { AppDriver } from '@/test/browser/appDriver';
import { expect, test } from '@/test/browser/fixtures';
import { buildExpense, buildHousehold } from '@/test/support/builders';

/** Reads the totals of January to May from the Analysis trend. */
async function expectMonthTotals(app: AppDriver, expectedTotals: number[]) {
  await app.pressButton('Back');
  await app.openTab('Analysis');
  await app.pressButton('Next month');
  for (const [index, month] of ['Jan', 'Feb', 'Mar', 'Apr', 'May'].entries()) {
    await expect(
      app.getButton(
        `${month[0]}, ${month} 2027 · ₩${expectedTotals[index].toLocaleString('en')}`
      )
    ).toBeVisible();
  }
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime('2027-04-10T12:00:00+09:00');
  await app.launchWith(
    buildHousehold([buildExpense({ name: 'Rent', amount: 500_000, billingDay: 25 })])
  );
  await app.openDetail('Rent');
});

test('a price rise leaves earlier months unchanged', async ({ app }) => {
  await app.pressButton('Edit');
  await app.fillField('Amount', '550000');
  await app.pressButton('Save');
  await app.confirmSheet('Save');
  await expect(app.getButton('Apr 25, 2027, Price up, ₩550,000')).toBeVisible();
  await expectMonthTotals(app, [500_000, 500_000, 500_000, 550_000, 550_000]);
});

test('a one-month amount changes only its month', async ({ app }) => {
  await app.pressButton('Feb 25, 2027');
  await app.fillField('Amount of this payment', '512000');
  await app.confirmSheet('Save');
  await expectMonthTotals(app, [500_000, 512_000, 500_000, 500_000, 500_000]);
});

test('a skip can be undone', async ({ app }) => {
  for (const date of ['Mar 25, 2027', 'Apr 25, 2027']) {
    await app.pressButton(date);
    await app.confirmSheet('Skip this payment');
  }
  await app.pressButton('Mar 25, 2027');
  await app.confirmSheet('Undo skip');
  await expectMonthTotals(app, [500_000, 500_000, 500_000, 0, 500_000]);
});

test('a pause removes only the paused payments', async ({ app }) => {
  await app.pressButton('Pause');
  await app.waitForSheetCount(1);
  await app.pickInSheet('Resumes on', '30');
  await app.confirmSheet('Pause');
  await expect(app.getText('Paused')).toBeVisible();
  await expectMonthTotals(app, [500_000, 500_000, 500_000, 0, 500_000]);
});

test('a cancellation keeps the history', async ({ app }) => {
  await app.pressButton('Stop and keep history');
  await app.confirmSheet('Stop');
  await expect(app.getText('Ended')).toBeVisible();
  await expectMonthTotals(app, [500_000, 500_000, 500_000, 0, 0]);
});

test('a future end date shows the payments left', async ({ app }) => {
  await app.pressButton('Edit');
  await app.pickInSheet('End date', '25');
  await app.pressButton('Save');
  await expect(app.getText('1 payment left')).toBeVisible();
});
