import { test as base, expect } from '@playwright/test';

export interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures {
  /** Writes screenshots/<scheme>-<width>/<name>.png. */
  saveScreenshot: (name: string) => Promise<void>;
}

export const test = base.extend<PhoneOptions & Fixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  page: async ({ page, safeAreaInsets }, use) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));

    await use(page);

    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  saveScreenshot: async ({ page, colorScheme, viewport }, use) => {
    await use(async (name) => {
      const path = `screenshots/${colorScheme}-${viewport?.width}/${name}.png`;
      await page.screenshot({ path, animations: 'disabled' });
    });
  },
});
