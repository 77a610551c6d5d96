import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../data/limits';

export const LOW_TEMPERATURE_C = 35;

export const isFever = (valueC, feverThresholdC) => valueC >= feverThresholdC;

/** @returns {'outOfRange' | 'low' | 'normal' | 'fever'} */
export const classifyTemperature = (valueC, feverThresholdC) => {
  if (valueC < MIN_TEMPERATURE_C || valueC > MAX_TEMPERATURE_C) return 'outOfRange';
  if (valueC < LOW_TEMPERATURE_C) return 'low';
  return isFever(valueC, feverThresholdC) ? 'fever' : 'normal';
};

/** "36.5 °C" */
export const formatTemperature = (valueC) => `${valueC.toFixed(1)} °C`;

/** "36.5°" */
export const formatDegrees = (valueC) => `${valueC.toFixed(1)}°`;
