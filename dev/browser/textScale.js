import { Dimensions } from 'react-native';

// react-native-web has no text size setting. This approximates one for the text now on screen.

let fontScale = 1;
let scaledElements = [];

/** Reads the font scaling props, which never reach the DOM, from the enclosing React elements. */
const getElementScale = (element) => {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fontScale;
};

const restoreElements = () => {
  for (const { element, inlineStyle } of scaledElements) Object.assign(element.style, inlineStyle);
  scaledElements = [];
};

const scaleElements = () => {
  // Measured before any change, because nested text inherits its size.
  scaledElements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const inlineStyle = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    return { element, inlineStyle, computedStyle: { fontSize, lineHeight } };
  });
  for (const { element, computedStyle } of scaledElements) {
    for (const [property, value] of Object.entries(computedStyle)) {
      if (!value.endsWith('px')) continue;
      element.style[property] = `${parseFloat(value) * getElementScale(element)}px`;
    }
  }
};

/** Defines `window.setTextScale(scale)`, which also sets `useWindowDimensions().fontScale`. */
export const installTextScale = () => {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });

  window.setTextScale = async (scale) => {
    restoreElements();
    fontScale = scale;
    window.visualViewport.dispatchEvent(new Event('resize'));
    // React renders the layouts that depend on fontScale before the second frame.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    if (scale !== 1) scaleElements();
  };
};
