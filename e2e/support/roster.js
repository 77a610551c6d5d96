import { getButton } from './locators';

/**
 * Measures the keypad once, and resolves to a function that taps digits by their position. Unlike
 * `locator.click`, it does not wait for the app between taps.
 */
export const createKeyTapper = async (page) => {
  await getButton(page, '0').click({ trial: true });
  const boxes = {};
  for (const digit of '0123456789') boxes[digit] = await getButton(page, digit).boundingBox();

  return async (digits) => {
    for (const digit of digits) {
      const { x, y, width, height } = boxes[digit];
      await page.mouse.click(x + width / 2, y + height / 2);
    }
  };
};

/** Opens the batch entry of the roster on screen, and resolves to its key tapper. */
export const startBatchEntry = async (page) => {
  await getButton(page, 'Start roll call').click();
  return createKeyTapper(page);
};
