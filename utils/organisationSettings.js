import { z } from 'zod';

import { MAX_FEVER_THRESHOLD_C, MIN_FEVER_THRESHOLD_C } from '../data/limits';
import { organisationNameSchema } from './accountSchemas';
import { isTimezoneSupported } from './timezones';

export const organisationSchema = z.object({
  name: organisationNameSchema,
  type: z.string(),
  feverThresholdC: z.number().min(MIN_FEVER_THRESHOLD_C).max(MAX_FEVER_THRESHOLD_C),
  timezone: z
    .string()
    .refine(isTimezoneSupported, 'This phone doesn’t know that timezone. Choose a nearby city.'),
});

/** Moves a threshold by `stepCount` tenths of a degree, without floating-point drift. */
export const stepThreshold = (valueC, stepCount) => (Math.round(valueC * 10) + stepCount) / 10;

// iOS replaces typed quotes with typographic ones, so a name could otherwise be impossible to type.
const normaliseName = (name) => name.normalize().trim().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

export const createNameConfirmationSchema = (organisationName) =>
  z.object({
    name: z
      .string()
      .refine(
        (text) => normaliseName(text) === normaliseName(organisationName),
        'Type the name exactly as it is shown.',
      ),
  });
