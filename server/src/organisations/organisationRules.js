import { isValidTimezone } from '../dates.js';
import { ApiError } from '../errors.js';

export function assertValidTimezone(timezone) {
  if (!isValidTimezone(timezone)) {
    throw new ApiError('validation_failed', `timezone ${timezone} is not an IANA timezone name`, {
      field: 'timezone',
    });
  }
}

export function assertValidThreshold(feverThresholdC) {
  if (Number(feverThresholdC.toFixed(1)) !== feverThresholdC) {
    throw new ApiError('validation_failed', 'feverThresholdC must be a multiple of 0.1', {
      field: 'feverThresholdC',
    });
  }
}

/** Phones and browsers cannot type a line break or a repeated space reliably, so both are ignored. */
export function assertNameConfirmed(organisation, typedName) {
  const collapseSpaces = (text) => text.normalize().trim().replace(/\s+/g, ' ');
  if (collapseSpaces(typedName) !== collapseSpaces(organisation.name)) {
    throw new ApiError('validation_failed', "name does not equal the organisation's name", {
      field: 'name',
    });
  }
}
