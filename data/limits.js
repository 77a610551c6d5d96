// Limits that the server also enforces. limits.test.js compares them with server/openapi.yaml.
export const MIN_TEMPERATURE_C = 34;
export const MAX_TEMPERATURE_C = 42;
export const MIN_FEVER_THRESHOLD_C = 37;
export const MAX_FEVER_THRESHOLD_C = 38.5;
export const MAX_NOTE_LENGTH = 200;
export const MAX_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_GROUP_ADMIN_COUNT = 100;
export const MAX_REFERENCE_NUMBER_LENGTH = 40;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_PLACE_LENGTH = 100;
export const MAX_PURPOSE_LENGTH = 200;
export const MAX_ANNOUNCEMENT_TITLE_LENGTH = 80;
export const MAX_ANNOUNCEMENT_BODY_LENGTH = 2000;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_MEGABYTES = 5;

// Day spans include both ends.
export const MAX_ITINERARY_DAYS = 90;
export const MAX_ABSENCE_DAYS = 90;
export const MAX_REPORT_DAYS = 31;
export const MAX_READING_AGE_DAYS = 366;
export const EDIT_WINDOW_HOURS = 24;
