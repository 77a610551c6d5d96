import { expect, test } from '@playwright/test';

import { findAxeViolations, findSmallTargets } from './support/accessibility';

const showHtml = (page, html) => page.setContent(`<html lang="en"><body>${html}</body></html>`);

test('reports a control without a name', async ({ page }) => {
  await showHtml(page, '<button></button>');
  expect(await findAxeViolations(page)).toEqual([expect.stringMatching(/^button-name/)]);
});

test('reports text with low contrast', async ({ page }) => {
  await showHtml(page, '<p style="color: #999; background: #fff">No readings yet</p>');
  expect(await findAxeViolations(page)).toEqual([expect.stringMatching(/^color-contrast/)]);
});

test('reports a target under 44 points', async ({ page }) => {
  await showHtml(page, '<button style="width: 44px; height: 43px">Save</button>');
  expect(await findSmallTargets(page)).toEqual(['target-size: "Save" is 44 x 43']);
});
