import { AxeBuilder } from '@axe-core/playwright';

import { MIN_TARGET_SIZE } from '../../theme/tokens';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// Rules about documents, keyboard focus and ARIA containers, which have no equivalent on a phone.
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'aria-required-children',
  'aria-required-parent',
  'document-title',
  'scrollable-region-focusable',
];
const CONTROL_ROLES = ['button', 'checkbox', 'combobox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = ['button', 'input', 'textarea']
  .concat(CONTROL_ROLES.map((role) => `[role=${role}]`))
  .join();

/** Checks names, roles and contrast. Returns one description for each failing element. */
export const findAxeViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary}\n${html}`),
  );
};

/** Returns one description for each control that is smaller than MIN_TARGET_SIZE. */
export const findSmallTargets = async (page) => {
  const targets = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      // WCAG exempts a link inside a sentence.
      .filter((element) => getComputedStyle(element).display !== 'inline')
      .map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target-size: "${name}" is ${width} x ${height}`);
};
