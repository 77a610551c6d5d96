const REDACTED = '[redacted]';

// An allowlist: `extra`, `request`, `user` and `breadcrumbs` can hold request bodies or typed text.
const EVENT_FIELDS = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'timestamp',
];
const CONTEXT_FIELDS = ['app', 'device', 'os', 'react_native_context'];

const SENSITIVE_PATTERNS = [
  /[{[].*[}\]]/gs, // serialised objects and arrays
  /(?<=\S)\?\S+/g, // URL queries
  /\b(bearer\s|\w*(token|password|note)"?\s*[:=]).*/gis, // labelled values, to the end of the text
  /[\w.-]{32,}/g, // tokens and IDs
  /\S+@\S+/g, // email addresses
  /\b\d{2,3}[.,]\d+\b|\b(3[4-9]|4[0-2])\b/g, // temperatures
];

const pickFields = (object, fieldNames) =>
  Object.fromEntries(Object.entries(object).filter(([name]) => fieldNames.includes(name)));

const redactText = (text) =>
  SENSITIVE_PATTERNS.reduce((result, pattern) => result?.replace(pattern, REDACTED), text);

/** Reduces a Sentry event to stack traces, redacted messages and build and device details. */
export const scrubCrashEvent = (event) => ({
  ...pickFields(event, EVENT_FIELDS),
  contexts: pickFields(event.contexts ?? {}, CONTEXT_FIELDS),
  message: redactText(event.message),
  exception: event.exception && {
    values: event.exception.values.map((exception) => ({
      ...exception,
      value: redactText(exception.value),
    })),
  },
});
