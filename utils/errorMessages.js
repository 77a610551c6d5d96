import { EDIT_WINDOW_HOURS, MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../data/limits';
import { formatTemperature } from './temperature';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

export const ERROR_MESSAGES = {
  network_error: 'This needs a connection. Check yours and try again.',
  storage_failed: 'Not saved: this phone could not store it. Free some space and try again.',
  service_unavailable: 'Thermoroll is unavailable right now. Try again in a moment.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_token: 'Your sign-in has ended. Please sign in again.',
  account_deactivated: 'This account has been deactivated. Ask your administrator.',
  account_exists: 'Account already exists.',
  token_expired: 'This link has expired or has already been used.',
  out_of_scope: 'You no longer have access to this.',
  not_found: 'This no longer exists.',
  id_conflict: 'This could not be stored. Discard it and enter it again.',
  validation_failed: 'Some details were not accepted. Check them and try again.',
  edit_window_expired: `A reading can only be changed for ${EDIT_WINDOW_HOURS} hours.`,
  temperature_out_of_range: `Enter a value from ${MIN_TEMPERATURE_C.toFixed(1)} to ${formatTemperature(MAX_TEMPERATURE_C)}.`,
  measured_at_in_future: 'The time can’t be in the future.',
  measured_at_too_old: 'The time can’t be more than a year ago.',
  invalid_date_range: 'The end date can’t be before the start date.',
  date_span_exceeded: 'That range of dates is too long.',
  last_chief_admin:
    'An organisation needs at least one chief administrator. Appoint another first.',
  group_not_empty: 'Move everyone out of this group before deleting it.',
  group_name_taken: 'There is already a group with this name.',
  reference_number_taken: 'Someone else already has this reference number.',
  email_taken: 'Someone else in your organisation has already been invited with this email.',
  person_not_active: 'This person is no longer active.',
};

/** Returns the user's words for an error. `overrides` maps codes to one screen's own wording. */
export const getErrorMessage = (error, overrides = {}) =>
  overrides[error.code] ?? ERROR_MESSAGES[error.code] ?? DEFAULT_MESSAGE;
