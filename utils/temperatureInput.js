import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../data/limits';
import { ERROR_MESSAGES } from './errorMessages';
import { classifyTemperature } from './temperature';

// An input is the text typed so far: '', '3', '36.' or '36.5'. It never depends on the locale.
export const EMPTY_INPUT = '';
export const DECIMAL_KEY = '.';
export const BACKSPACE_KEY = 'backspace';

const INITIAL_STEP_VALUE_C = 36.5;
// 93 to 99.9 °F, and 100 to 108 °F, whose three integer digits read as 10.0 to 10.8.
const FAHRENHEIT_PATTERN = /^(9[3-9]\.|10\.[0-8])/;

/** Whether the input has its decimal digit. */
export const isInputComplete = (input) => /\.\d$/.test(input);

/** Applies a digit, DECIMAL_KEY or BACKSPACE_KEY. The second digit adds the decimal point. */
export const applyKey = (input, key) => {
  if (key === BACKSPACE_KEY) return input.slice(0, /^\d\d\.$/.test(input) ? -2 : -1);
  if (key === DECIMAL_KEY) return input.length === 1 ? `${input}.` : input;
  if (isInputComplete(input)) return input;
  return input.length === 1 ? `${input}${key}.` : `${input}${key}`;
};

/** Returns valueC, or null until the input has its decimal point. '37.' is 37.0. */
export const parseInput = (input) => (input.includes('.') ? Number(input) : null);

export const formatInput = (valueC) => valueC.toFixed(1);

/** Adds `tenthCount` tenths of a degree, within the valid range. */
export const stepInput = (input, tenthCount) => {
  const valueC = parseInput(input);
  if (valueC === null) return formatInput(INITIAL_STEP_VALUE_C);
  const steppedC = (Math.round(valueC * 10) + tenthCount) / 10;
  return formatInput(Math.min(Math.max(steppedC, MIN_TEMPERATURE_C), MAX_TEMPERATURE_C));
};

/** @returns {'incomplete' | 'outOfRange' | 'low' | 'normal' | 'fever'} */
export const classifyInput = (input, feverThresholdC) => {
  const valueC = parseInput(input);
  return valueC === null ? 'incomplete' : classifyTemperature(valueC, feverThresholdC);
};

/** The message for an out-of-range input, with a hint when it looks like Fahrenheit. */
export const getRangeMessage = (input) =>
  FAHRENHEIT_PATTERN.test(input)
    ? `${ERROR_MESSAGES.temperature_out_of_range} That looks like Fahrenheit: switch the thermometer to °C.`
    : ERROR_MESSAGES.temperature_out_of_range;
