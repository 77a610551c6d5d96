import { z } from 'zod';

import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../data/limits';

import { countDays } from './dates';
import { ERROR_MESSAGES } from './errorMessages';
import { countCharacters, formatNumber } from './text';

export const EMAIL_PATTERN = /^\s*[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+\s*$/;
export const TIME_PATTERN = /^([01][0-9]|2[0-3]):[0-5][0-9]$/;

const limitLength = (schema, maxLength) =>
  schema.refine(
    (text) => countCharacters(text) <= maxLength,
    `Use ${formatNumber(maxLength)} characters or fewer.`,
  );

export const createOptionalTextSchema = (maxLength) => limitLength(z.string().trim(), maxLength);

export const createRequiredTextSchema = (maxLength, missingMessage) =>
  limitLength(z.string().trim().min(1, missingMessage), maxLength);

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.');

export const optionalEmailSchema = createOptionalTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .refine((text) => text === '' || EMAIL_PATTERN.test(text), 'Enter a valid email address.');

export const emailSchema = optionalEmailSchema.min(1, 'Enter an email address.');

export const passwordSchema = limitLength(
  z.string().min(1, 'Enter your password.'),
  MAX_PASSWORD_LENGTH,
);

export const newPasswordSchema = limitLength(z.string(), MAX_PASSWORD_LENGTH).refine(
  (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const timeSchema = z.string().regex(TIME_PATTERN, 'Enter a 24-hour time, such as 08:30.');

/** Returns why a date range is not allowed, or null. */
export const getDateRangeError = (startDate, endDate, maxDayCount) => {
  if (endDate < startDate) return ERROR_MESSAGES.invalid_date_range;
  if (countDays(startDate, endDate) > maxDayCount) return `Choose ${maxDayCount} days or fewer.`;
  return null;
};

/** Adds the date range rules to an object schema, and reports a breach on its `endField`. */
export const refineDateRange = (schema, { startField, endField, maxDayCount = Infinity }) =>
  schema.superRefine((values, context) => {
    const message = getDateRangeError(values[startField], values[endField], maxDayCount);
    if (message) context.addIssue({ code: 'custom', path: [endField], message });
  });
