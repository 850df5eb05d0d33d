import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@/test/support/chromium';

const PORT = 4173;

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
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'scripts' },
  ],
  webServer: { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
});
