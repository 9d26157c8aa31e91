import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

const PREVIEW_URL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;

export default defineConfig({
  outputDir: 'build/e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--disable-gpu',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: '__tests__/e2e/flows', testMatch: '*.ts' },
    { name: 'scenes', testDir: '__tests__/e2e/scenes', testMatch: '*.ts' },
    { name: 'screenshots', testDir: '__tests__/e2e/screenshots', testMatch: '*.ts' },
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    // With this, Metro does not reload a page when a file changes.
    env: { CI: '1' },
  },
});
