import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from '@/test/browser/appDriver';

export const START_TIME = new Date('2027-01-07T08:00:00+09:00');

/** Starts the clock at `START_TIME`. Fails on a console error or a non-local request. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, use) => {
    const violations: string[] = [];
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    context.on('weberror', (webError) =>
      violations.push(`Uncaught: ${webError.error().stack}`)
    );
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      const isLocal =
        hostname === 'localhost' || protocol === 'blob:' || protocol === 'data:';
      if (!isLocal) violations.push(`External request: ${request.url()}`);
    });

    await page.clock.install({ time: START_TIME });
    await use(new AppDriver(page));
    expect(violations).toEqual([]);
  },
});

export { expect };
