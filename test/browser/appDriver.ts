import { expect, type Locator, type Page } from '@playwright/test';
import type { Household } from '@/lib/model';
import { matchLabel } from '@/test/support/matchLabel';

interface ManualExpense {
  name: string;
  amount: string;
  currency?: 'USD';
  billingDay?: string;
  isOneTime?: boolean;
  newMethod?: string;
}

/** Operates the app through its visible controls. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getControl(role: Parameters<Page['getByRole']>[0], label: string): Locator {
    return this.page.getByRole(role, { name: matchLabel(label) });
  }

  getButton(label: string): Locator {
    return this.getControl('button', label);
  }

  /** Ignores the screens behind the current one. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  getMonthTotal(): Locator {
    return this.page.getByTestId('month-total');
  }

  async launch() {
    await this.page.goto('/');
    await expect(this.getMonthTotal()).toBeVisible({ timeout: 60_000 });
  }

  async launchWith(household: Household) {
    await this.launch();
    await this.page.evaluate(
      (json) => devControls.storeHousehold(JSON.parse(json)),
      JSON.stringify(household)
    );
    await this.launch();
  }

  async pressButton(label: string) {
    await this.getButton(label).first().click();
  }

  async selectOption(label: string) {
    await this.getControl('radio', label).first().click();
  }

  async fillField(label: string, text: string) {
    await this.getControl('textbox', label).fill(text);
  }

  async openTab(label: string) {
    await this.getControl('tab', label).click();
  }

  async waitForSheetCount(count: number) {
    await expect(this.page.locator('[role="dialog"]')).toHaveCount(count);
  }

  /** Opens the sheet of `rowLabel` and picks `optionLabel`. */
  async pickInSheet(rowLabel: string, optionLabel: string) {
    const sheetCount = await this.page.locator('[role="dialog"]').count();
    await this.pressButton(rowLabel);
    await this.waitForSheetCount(sheetCount + 1);
    await this.selectOption(optionLabel);
    await this.waitForSheetCount(sheetCount);
  }

  /** Presses a button of the open sheet and waits for the sheet to close. */
  async confirmSheet(label: string) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: matchLabel(label) })
      .click();
    await this.waitForSheetCount(0);
  }

  async addPreset(name: string, amount: string) {
    await this.pressButton('Add expense');
    await this.pressButton(name);
    await this.fillField('Amount', amount);
    await this.pressButton('Save');
    await this.pressButton('Done');
  }

  async addManually(expense: ManualExpense) {
    await this.pressButton('Add expense');
    await this.selectOption('Manual');
    if (expense.currency) await this.selectOption(expense.currency);
    await this.fillField('Amount', expense.amount);
    await this.fillField('Name', expense.name);
    if (expense.isOneTime) await this.selectOption('One-time');
    if (expense.billingDay) await this.pickInSheet('Billing day', expense.billingDay);
    if (expense.newMethod) {
      await this.pressButton('Payment method');
      await this.pressButton('New method');
      await this.fillField('Method name', expense.newMethod);
      await this.confirmSheet('Add');
    }
    await this.pressButton('Save');
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async setNumberSetting(label: string, text: string) {
    await this.openTab('Settings');
    await this.pressButton(label);
    await this.fillField(label, text);
    await this.confirmSheet('Save');
  }

  async openDetail(name: string) {
    await this.openTab('Expenses');
    await this.pressButton(name);
  }

  /** Returns the names in the Expenses list. The DOM order of recycled rows is arbitrary. */
  listExpenseNames(): Promise<string[]> {
    return this.page
      .getByRole('switch', { name: /^Reminder for/ })
      .evaluateAll((bells) =>
        bells
          .sort(
            (first, second) =>
              first.getBoundingClientRect().y - second.getBoundingClientRect().y
          )
          .map((bell) => String(bell.ariaLabel).replace('Reminder for ', ''))
      );
  }

  async pickFile(buttonLabel: string, file: Parameters<Locator['setInputFiles']>[0]) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonLabel);
    await (await chooserPromise).setFiles(file);
  }

  /** Returns the path of the downloaded file. */
  async downloadFile(buttonLabel: string): Promise<string> {
    const downloadPromise = this.page.waitForEvent('download');
    await this.pressButton(buttonLabel);
    return (await downloadPromise).path();
  }

  listPending() {
    return this.page.evaluate(() => devScheduler.listPending());
  }
}
