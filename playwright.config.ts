import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import type { PhoneOptions } from './test/e2e/support/fixtures';

const PHONES = {
  large: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
};
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined to use the browser of `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

// Workers inherit the id, which keeps concurrent runs from clearing each other's output.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig<PhoneOptions>({
  testDir: 'test/e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    // Set by the global setup, which runs before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 15_000,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { ...PHONES.large, colorScheme: 'dark' } },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 900_000, use: PHONES.large },
    ...(['dark', 'light'] as const).flatMap((colorScheme) =>
      Object.values(PHONES).map((phone) => ({
        name: `screenshots-${colorScheme}-${phone.viewport.width}`,
        testMatch: '*.screenshots.ts',
        use: { ...phone, colorScheme, deviceScaleFactor: 2, reducedMotion: 'reduce' as const },
      })),
    ),
  ],
});
