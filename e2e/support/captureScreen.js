import path from 'node:path';

import { expect, test } from '@playwright/test';

import { findAxeViolations, findSmallTargets } from './accessibility';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output');
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const BOTH_CHECKS = [findAxeViolations, findSmallTargets];
const VARIANTS = {
  light: { colorScheme: 'light', viewport: REGULAR_VIEWPORT, checks: BOTH_CHECKS },
  dark: { colorScheme: 'dark', viewport: REGULAR_VIEWPORT, checks: [findAxeViolations] },
  'dark-small': { colorScheme: 'dark', viewport: SMALL_VIEWPORT, checks: [] },
  'light-small': { colorScheme: 'light', viewport: SMALL_VIEWPORT, checks: [findSmallTargets] },
  'large-text': { colorScheme: 'light', viewport: REGULAR_VIEWPORT, textScale: 2, checks: [] },
};

/** Resolves when the DOM stops changing, or after a limit, because skeletons animate for ever. */
const waitUntilIdle = (page) =>
  page.evaluate(async () => {
    const IDLE_FRAME_COUNT = 8;
    const MAX_FRAME_COUNT = 50;
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < MAX_FRAME_COUNT && idleFrameCount < IDLE_FRAME_COUNT; frame += 1) {
      idleFrameCount += 1;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
    await document.fonts.ready;
  });

const applyVariant = async (page, { colorScheme, viewport, textScale = 1 }) => {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  if (textScale !== 1) await waitUntilIdle(page);
  await page.evaluate((scale) => window.setTextScale(scale), textScale);
  await waitUntilIdle(page);
};

/**
 * Checks the accessibility of what `page` shows. In the `screenshots` project, it also saves each
 * variant as e2e/output/<name>.<variant>.png. VARIANTS=light,dark limits the variants.
 */
export const captureScreen = async (page, name) => {
  const isSaving = test.info().project.name === 'screenshots';

  for (const variantName of process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS)) {
    const variant = VARIANTS[variantName];
    if (!isSaving && variant.checks.length === 0) continue;
    await applyVariant(page, variant);
    if (isSaving) {
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`) });
    }
    for (const findViolations of variant.checks) {
      expect.soft(await findViolations(page), `${name} (${variantName})`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS.light);
};

/** Waits for `locator`, which identifies the state, then captures its page as `name`. */
export const captureWhenVisible = async (locator, name) => {
  await expect(locator).toBeVisible();
  await captureScreen(locator.page(), name);
};
