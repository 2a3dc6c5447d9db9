import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {LANGUAGE, VIEWPORT} from './e2e/support/device';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: VIEWPORT,
    colorScheme: 'dark',
    locale: LANGUAGE,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: {deviceScaleFactor: 2},
    },
  ],
});
