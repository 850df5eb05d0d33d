// Writes the README's screenshots from the browser preview.
import { createSampleHousehold } from '@/dev/sampleHousehold';
import { I18N_INSTANCES } from '@/locales/i18n';
import { START_TIME, test } from '@/test/browser/fixtures';

const CHART_DRAW_TIME_MS = 500;

for (const [language, colorScheme] of [
  ['en', 'dark'],
  ['ko', 'light'],
] as const) {
  test.describe(`${language}, ${colorScheme}`, () => {
    test.use({ locale: language, colorScheme, deviceScaleFactor: 2 });

    test('screenshots', async ({ app, page }) => {
      const { t } = I18N_INSTANCES[language];

      async function saveScreenshot(name: string) {
        await page.waitForTimeout(CHART_DRAW_TIME_MS);
        await page.screenshot({ path: `docs/screenshots/${name}-${language}.png` });
      }

      await app.launchWith(createSampleHousehold(START_TIME, language));
      await saveScreenshot('dashboard');
      await app.openTab(t('tabs.Calendar'));
      await app.selectOption('15');
      await saveScreenshot('calendar');
      await app.openTab(t('tabs.Analysis'));
      await saveScreenshot('analysis');
      await app.openTab(t('tabs.Expenses'));
      await saveScreenshot('expenses');
      await app.pressButton(t('form.addTitle'));
      await saveScreenshot('presets');
    });
  });
}
