import type { AppDriver } from '@/test/browser/appDriver';
import { expect, test } from '@/test/browser/fixtures';
import { buildHousehold } from '@/test/support/builders';
import { EXPENSES_2027 } from '@/test/support/household2027';

async function openBackupScreen(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton('Back up and restore');
}

test('back up, delete all data and restore', async ({ app }) => {
  await app.launchWith(buildHousehold(EXPENSES_2027));
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  const backupPath = await app.downloadFile('Back up first');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.confirmSheet('Delete all data');
  await expect.poll(() => app.listPending()).toEqual([]);

  await openBackupScreen(app);
  await app.pickFile('Restore from a backup', backupPath);
  await app.confirmSheet('Replace and restore');
  await expect.poll(() => app.listPending()).toHaveLength(60);
  await app.launch();
  await expect(app.getMonthTotal()).toHaveText('₩1,271,777');
});

test('import a Korean Excel sheet', async ({ app }) => {
  await app.launch();
  await openBackupScreen(app);
  await app.pickFile('Import CSV', 'test/fixtures/import/korean-excel-cp949.csv');
  await expect(app.getButton('Import')).toBeDisabled();
  await app.selectOption('Korean Excel (CP949)');
  await app.pressButton('Import');
  await app.pressButton('Back');
  await app.openTab('Dashboard');
  await expect(app.getMonthTotal()).toHaveText('₩718,487');
});

test('importing an export adds nothing twice', async ({ app }) => {
  await app.launchWith(buildHousehold(EXPENSES_2027));
  await openBackupScreen(app);
  await app.pickFile('Import CSV', await app.downloadFile('Export CSV'));
  await expect(app.getText('Already in Jeonnal')).toBeVisible();
  await expect(app.getText('16 rows')).toBeVisible();
});
