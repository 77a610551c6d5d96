import fc from 'fast-check';
import { resolveReference } from './apiOperations.js';

const encodeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

/** Most values are ordinary, so that a request with one unusual value gets past validation. */
export function createWeightedArbitrary(ordinaryArbitrary, unusualArbitrary) {
  return fc.oneof({ weight: 5, arbitrary: ordinaryArbitrary }, unusualArbitrary);
}

const unusualText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    '%_\\',
    '?',
    ':id',
    "' OR 1=1 --",
    '<b>\r\n',
    '__proto__',
  ),
);
const anyValue = fc.oneof(unusualText, fc.jsonValue({ maxDepth: 2 }));

const date = createWeightedArbitrary(
  fc.constant('2026-03-11'),
  fc.constantFrom(
    '0000-01-01',
    '0000-02-29',
    '0099-12-31',
    '1969-12-31',
    '2026-03-12',
    '9999-12-31',
  ),
);
const time = createWeightedArbitrary(
  fc.constant('T08:00:00Z'),
  fc.constantFrom('T09:01:00.123456Z', ' 00:00:00+23:59', 'T23:59:60Z'),
);
const instant = fc.tuple(date, time).map((parts) => parts.join(''));

const sortKeyValue = fc.oneof(unusualText, instant, date, fc.boolean(), fc.double(), fc.integer());
const cursor = fc
  .oneof(
    fc.tuple(fc.boolean(), sortKeyValue, unusualText),
    fc.tuple(fc.boolean(), unusualText, unusualText, unusualText),
    fc.tuple(fc.double(), fc.double(), fc.double()),
    fc.tuple(sortKeyValue, unusualText),
  )
  .map(encodeCursor);

function createStringArbitrary({ format, pattern, maxLength = 20 }) {
  if (format === 'date') return date;
  if (format === 'date-time') return instant;
  if (pattern?.startsWith('^')) return fc.stringMatching(new RegExp(pattern));
  const longestText = fc.constantFrom('🤒'.repeat(maxLength), 'İ'.repeat(maxLength));
  return fc.oneof(fc.lorem({ maxCount: 2 }), unusualText, longestText);
}

function createObjectArbitrary({ properties, required = [] }, knownValues) {
  const entries = Object.entries(properties).map(([name, schema]) => {
    const arbitrary = name === 'cursor' ? cursor : createValueArbitrary(schema, knownValues);
    const values = knownValues[name];
    return [
      name,
      values ? createWeightedArbitrary(fc.constantFrom(...values), arbitrary) : arbitrary,
    ];
  });
  const isRequired = ([name]) => required.includes(name);
  return fc
    .subarray(entries.filter((entry) => !isRequired(entry)))
    .chain((optionalEntries) =>
      fc.record(Object.fromEntries([...entries.filter(isRequired), ...optionalEntries])),
    );
}

function createValueArbitrary(schemaOrReference, knownValues) {
  const schema = resolveReference(schemaOrReference);
  const { minimum, maximum } = schema;
  const createArbitrary = {
    object: () => createObjectArbitrary(schema, knownValues),
    array: () => fc.uniqueArray(createValueArbitrary(schema.items, knownValues), { maxLength: 3 }),
    boolean: () => fc.boolean(),
    integer: () => fc.integer({ min: minimum, max: maximum }),
    number: () => fc.integer({ min: minimum * 10, max: maximum * 10 }).map((tenths) => tenths / 10),
    string: () => (schema.enum ? fc.constantFrom(...schema.enum) : createStringArbitrary(schema)),
  }[schema.type];
  return schema.nullable ? fc.option(createArbitrary()) : createArbitrary();
}

/** Returns objects that mostly fit `schema`; in the others, one property has any value at all. */
function createInputArbitrary(schemaOrReference, knownValues) {
  const schema = resolveReference(schemaOrReference);
  const validInput = createObjectArbitrary(schema, knownValues);
  const propertyName = fc.constantFrom(...Object.keys(schema.properties), 'constructor');
  const invalidInput = fc
    .tuple(validInput, propertyName, anyValue)
    .map(([input, name, value]) => ({ ...input, [name]: value }));
  return createWeightedArbitrary(validInput, invalidInput);
}

/** Encodes an array as a comma-separated list. */
function encodeForm(fields) {
  const toText = (value) =>
    typeof value === 'string' ? value : JSON.stringify(value).replace(/^\[|\]$/g, '');
  return new URLSearchParams(
    Object.entries(fields).map(([name, value]) => [name, toText(value)]),
  ).toString();
}

function createQueryArbitrary({ parameters }, knownValues) {
  const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
  if (queryParameters.length === 0) return fc.constant('');
  const schema = {
    properties: Object.fromEntries(
      queryParameters.map((parameter) => [parameter.name, parameter.schema]),
    ),
    required: queryParameters.filter(({ required }) => required).map(({ name }) => name),
  };
  return createInputArbitrary(schema, knownValues).map(encodeForm);
}

function createBodyArbitrary({ contentType, bodySchema }, knownValues) {
  if (!bodySchema) return fc.constant(undefined);
  if (contentType === 'application/octet-stream') {
    const cells = fc.array(unusualText, { minLength: 3, maxLength: 3 });
    const lines = fc.array(
      cells.map((values) => values.join(',').replace(/["\0]/g, '')),
      { minLength: 20 },
    );
    return lines.map((rows) => Buffer.from(['Name,Group,ID', ...rows].join('\n')));
  }
  const input = createInputArbitrary(bodySchema, knownValues);
  if (contentType !== 'application/json') return input.map(encodeForm);
  return fc.oneof({ weight: 15, arbitrary: input }, anyValue).map((value) => JSON.stringify(value));
}

/**
 * Returns an arbitrary of `{ id, query, body }` for `operation`. `knownValues` maps a field name
 * to values that exist on the server, so that requests get past the lookups.
 */
export function createRequestArbitrary(operation, knownValues) {
  return fc.record({
    id: createWeightedArbitrary(
      fc.constantFrom(...knownValues.id),
      fc.oneof(fc.uuid(), fc.string()),
    ),
    query: createQueryArbitrary(operation, knownValues),
    body: createBodyArbitrary(operation, knownValues),
  });
}
