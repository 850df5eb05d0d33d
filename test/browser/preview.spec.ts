import { expect, test } from '@/test/browser/fixtures';

test('a second tab gets a message', async ({ app, context }) => {
  await app.launch();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Jeonnal is open in another tab')).toBeVisible();
});

test("a wide window's panel loads the sample and fires its next reminder", async ({
  app: { page },
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await page.getByRole('button', { name: 'Load sample household' }).click();
  await expect(page.getByRole('listitem').first()).toContainText('Netflix · ₩13,500');
  await page.getByRole('button', { name: 'Next reminder' }).click();
  await expect(page.frameLocator('iframe').getByText('Payment tomorrow')).toBeVisible();
});
