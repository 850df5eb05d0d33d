import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@/test/support/chromium';

const PORT = 4173;
const TIME_ZONE = 'Asia/Seoul';

// Test data is built in Node, whose calendar day must be the browser's.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'scripts' },
  ],
  webServer: { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
});
