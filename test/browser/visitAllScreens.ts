import type { TFunction } from 'i18next';
import type { Household } from '@/lib/model';
import type { AppDriver } from '@/test/browser/appDriver';

interface VisitOptions {
  app: AppDriver;
  t: TFunction;
  /** Its first expense must be recurring, have a history and be due first. */
  household: Household;
  inspectState: (stateName: string) => Promise<void>;
}

/** Visits every screen and sheet, and calls `inspectState` on each. */
export async function visitAllScreens({ app, t, household, inspectState }: VisitOptions) {
  async function inspectOpenSheet(
    stateName: string,
    closeLabel: string = t('common.close')
  ) {
    // A trial click waits until the opening animation has ended.
    await app.getButton(t('common.close')).click({ trial: true });
    await inspectState(stateName);
    await app.confirmSheet(closeLabel);
  }

  async function visitSheet(stateName: string, buttonLabel: string, closeLabel?: string) {
    await app.pressButton(buttonLabel);
    await inspectOpenSheet(stateName, closeLabel);
  }

  async function visitScreen(stateName: string, buttonLabel: string) {
    await app.pressButton(buttonLabel);
    await inspectState(stateName);
  }

  async function visitTabs(prefix: string) {
    for (const tab of [
      'Settings',
      'Analysis',
      'Calendar',
      'Expenses',
      'Dashboard',
    ] as const) {
      await app.openTab(t(`tabs.${tab}`));
      await inspectState(`${prefix}${tab.toLowerCase()}`);
    }
  }

  async function visitForm() {
    await visitScreen('presets', t('form.addTitle'));
    await app.fillField(t('presets.search'), 'Piano 2');
    await inspectState('presets-no-match');
    await app.selectOption(t('form.mode.manual'));
    await visitScreen('form-errors', t('common.save'));
    for (const field of [
      'billingDay',
      'interval',
      'startDate',
      'category',
      'paymentMethod',
    ] as const) {
      await visitSheet(`sheet-${field}`, t(`fields.${field}`));
    }
    await app.fillField(t('fields.amount'), '100000000');
    await visitScreen('form-optional-dates', t('form.optionalDates'));
    await visitSheet('sheet-discard', t('common.cancel'), t('form.discard'));
  }

  async function visitDetail() {
    await visitScreen('detail', household.expenses[0]?.name ?? '');
    await visitScreen('form', t('common.edit'));
    await app.fillField(t('fields.amount'), '17000');
    await visitSheet('sheet-price-change', t('common.save'));
    await app.selectOption(t('expense.kind.one_time'));
    await visitSheet('sheet-kind-change', t('common.save'));
    await app.pressButton(t('common.cancel'));
    await app.confirmSheet(t('form.discard'));
    await app.page.getByRole('button', { name: /2027/ }).first().click();
    await inspectOpenSheet('sheet-payment');
    await visitSheet('sheet-pause', t('detail.pause'));
    await visitSheet('sheet-stop', t('expense.stop'));
    await visitSheet('sheet-delete', t('common.delete'));
    await inspectState('detail-history');
    await app.pressButton(t('common.back'));
  }

  async function visitSettings() {
    await app.openTab(t('tabs.Settings'));
    await visitSheet('sheet-language', t('settings.language'));
    await visitSheet('sheet-time', t('reminders.time'));
    await visitSheet('sheet-budget', t('settings.budget'));
    await visitSheet('sheet-rate', t('settings.rate'));
    await visitSheet('sheet-delete-all', t('settings.deleteAll'));
    await visitScreen('categories', t('groups.categories.title'));
    await visitSheet('sheet-category-editor', t('groups.categories.create'));
    await app.pressButton(t('common.back'));
    await visitScreen('payment-methods', t('groups.paymentMethods.title'));
    await visitSheet(
      'sheet-delete-group',
      t('groups.delete', { name: household.paymentMethods[0]?.name })
    );
    await app.pressButton(t('common.back'));
    await visitScreen('licenses', t('settings.licenses'));
    await visitSheet('sheet-license', '@exodus/bytes');
    await app.pressButton(t('common.back'));
  }

  async function visitBackup() {
    await visitScreen('backup', t('backup.title'));
    await app.pickFile(t('backup.restore'), await app.downloadFile(t('backup.backUp')));
    await inspectOpenSheet('sheet-restore');
    await app.pickFile(t('csv.import'), 'test/fixtures/import/wallos.csv');
    await app.getText(t('csv.sections.skipped')).waitFor();
    await inspectState('import');
    await visitSheet('sheet-columns', t('csv.columns'));
    await app.pressButton(t('common.cancel'));
    await app.pressButton(t('common.back'));
  }

  await app.launch();
  await visitTabs('empty-');
  await app.launchWith(household);
  await visitTabs('');
  await app.pressButton(t('dashboard.showForecast'));
  await app.getButton(t('dashboard.showMonth')).waitFor();
  await inspectState('forecast');
  await app.pressButton(t('dashboard.showMonth'));
  await visitScreen('reminders', t('reminders.title'));
  await app.pressButton(t('common.back'));
  await visitForm();
  await visitDetail();
  await app.openTab(t('tabs.Expenses'));
  await visitSheet('sheet-sort', t('expenses.sortShort.nextPayment'));
  await visitSheet('sheet-filter', t('fields.category'));
  await app.openTab(t('tabs.Calendar'));
  await app.page.getByRole('button', { name: t('common.chooseMonth') }).click();
  await inspectOpenSheet('sheet-month');
  await visitSettings();
  await visitBackup();
  await app.page.evaluate(() => devControls.setPermission('denied'));
  await app.openTab(t('tabs.Dashboard'));
  await inspectState('dashboard-blocked');
  await app.pressButton(t('reminders.title'));
  await app.pressButton(t('reminders.sendTest'));
  await app.getText(t('reminders.permissionNeeded')).click({ trial: true });
  await inspectState('toast');
}
