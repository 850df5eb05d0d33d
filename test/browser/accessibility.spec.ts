import axe from 'axe-core';
import { createSampleHousehold } from '@/dev/sampleHousehold';
import type { Language } from '@/lib/model';
import { I18N_INSTANCES } from '@/locales/i18n';
import { expect, START_TIME, test } from '@/test/browser/fixtures';
import { doubleTextSize, findLayoutDefects } from '@/test/browser/layoutChecks';
import { visitAllScreens } from '@/test/browser/visitAllScreens';

test.slow();

/** Runs in the page. */
async function findSeriousViolations(): Promise<string[]> {
  const { violations } = await globalThis.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Has the longest names, the largest amounts and twelve payment methods. */
function createExtremeHousehold(language: Language) {
  const household = createSampleHousehold(START_TIME, language);
  const name = (language === 'ko' ? '아파트 관리비와 주차비 ' : 'Weekend workshop ')
    .repeat(4)
    .slice(0, 40);
  household.paymentMethods = household.expenses.map((expense, index) => {
    expense.paymentMethodId = `method-${index}`;
    return { ...household.paymentMethods[index % 3], id: expense.paymentMethodId };
  });
  household.paymentMethods[0].name = name;
  Object.assign(household.expenses[0], { name, amount: 100_000_000 });
  Object.assign(household.expenses[1], { name, amount: 10_000_000, currency: 'USD' });
  return household;
}

for (const [colorScheme, language] of [
  ['light', 'en'],
  ['dark', 'ko'],
] as const) {
  test.describe(`${colorScheme} theme in ${language}`, () => {
    test.use({ colorScheme, locale: language });

    test('axe finds no serious violation', async ({ app, page }) => {
      await page.addInitScript(axe.source);
      await visitAllScreens({
        app,
        t: I18N_INSTANCES[language].t,
        household: createSampleHousehold(START_TIME, language),
        inspectState: async (stateName) => {
          expect.soft(await page.evaluate(findSeriousViolations), stateName).toEqual([]);
        },
      });
    });
  });
}

const LAYOUTS = [
  { width: 320, height: 640, language: 'ko', hasDoubleText: false },
  { width: 390, height: 844, language: 'en', hasDoubleText: true },
  { width: 820, height: 1180, language: 'en', hasDoubleText: false },
] as const;

for (const { width, height, language, hasDoubleText } of LAYOUTS) {
  test.describe(`${width} pt wide in ${language}${hasDoubleText ? ' at double text size' : ''}`, () => {
    test.use({ viewport: { width, height }, locale: language });

    test('no text is cut or overlaps', async ({ app, page }) => {
      await visitAllScreens({
        app,
        t: I18N_INSTANCES[language].t,
        household: createExtremeHousehold(language),
        inspectState: async (stateName) => {
          if (hasDoubleText) await page.evaluate(doubleTextSize);
          await expect.soft
            .poll(() => page.evaluate(findLayoutDefects), {
              message: stateName,
              timeout: 3000,
            })
            .toEqual([]);
        },
      });
    });
  });
}

test('the layout check reports an amount that does not fit', async ({ app, page }) => {
  await app.launch();
  await app
    .getMonthTotal()
    .evaluate(({ style }) =>
      Object.assign(style, { fontSize: '400px', whiteSpace: 'nowrap' })
    );
  expect(await page.evaluate(findLayoutDefects)).toContain('Overflows: ₩0');
});
