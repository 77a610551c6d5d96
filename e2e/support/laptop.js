import { test as baseTest } from './fixtures';

export const test = baseTest.extend({
  /** `openOnLaptop(url)` resolves to a desktop browser page, on a machine without the app. */
  openOnLaptop: async ({ browser }, use) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
    await use(async (url) => {
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await context.close();
  },
});

/** The deep link behind the link named `name` on one of the server's pages. */
export const getLinkUrl = (page, name) => page.getByRole('link', { name }).getAttribute('href');
