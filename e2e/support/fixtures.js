import { test as baseTest, expect } from '@playwright/test';

import { resetTestServer, startTestServer } from '../../test/testServer';
import { getLinkHash, installDeviceControls } from './device';

const MINUTE_MS = 60_000;

const createStorageState = (items) => ({
  cookies: [],
  origins: [
    {
      origin: new URL(process.env.PREVIEW_PAGE_URL).origin,
      localStorage: Object.entries(items)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => ({ name, value })),
    },
  ],
});

export const test = baseTest.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const server = await startTestServer({ storage: 'mysql' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** The client of this worker's server, whose clock starts at TEST_NOW in every test. */
  server: async ({ workerServer }, use) => {
    await resetTestServer(workerServer);
    await use(workerServer);
  },

  /**
   * `openApp(person, options)` opens the app on a new phone, signed in if `person` is given, and
   * resolves to its page. An uncaught error in any such page fails the test.
   */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (person, options = {}) => {
      const { link = '', notificationPermission, clockOffsetMs = 0, ...contextOptions } = options;
      const storageState = createStorageState({
        'secureStorage:refreshToken': person
          ? (await server.signIn(person)).refreshToken
          : undefined,
        'notifications:permission': notificationPermission,
      });
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      await context.clock.setSystemTime(server.getNow().getTime() + clockOffsetMs);
      await context.addInitScript(installDeviceControls, server.apiUrl);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      await page.goto(process.env.PREVIEW_PAGE_URL + getLinkHash(link));
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'Uncaught errors in the app').toEqual([]);
  },

  /** `setClock(instant)` moves the server and every open phone, and fires their minute timers. */
  setClock: async ({ browser, server }, use) => {
    await use(async (instant) => {
      await server.setClock(instant);
      for (const { clock } of browser.contexts()) {
        await clock.setSystemTime(new Date(instant).getTime() - MINUTE_MS);
        await clock.fastForward(MINUTE_MS);
      }
    });
  },
});

export { expect };
