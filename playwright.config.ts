import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/chromium';
import type { HarnessOptions } from './e2e/support/test';
import { screenshotProjects } from './e2e/support/variants';

export default defineConfig<HarnessOptions>({
  globalSetup: './e2e/support/global-setup.ts',
  tsconfig: './dev/tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'contract', testDir: 'dev/contract', testMatch: '*.spec.ts' },
    { name: 'e2e', testDir: 'e2e', testMatch: /\.(spec|test)\.ts$/ },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
    },
    ...screenshotProjects,
  ],
});
