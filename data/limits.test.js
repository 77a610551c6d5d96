import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';

import { EMAIL_PATTERN, TIME_PATTERN } from '../utils/fieldSchemas';
import { ROW_ERROR_MESSAGES } from '../utils/peopleImport';
import { formatNumber } from '../utils/text';
import { METHOD_LABELS, ORGANISATION_TYPE_LABELS, ROLE_LABELS, SYMPTOM_LABELS } from './labels';
import * as limits from './limits';

const { paths, components } = parse(
  readFileSync(join(__dirname, '../server/openapi.yaml'), 'utf8'),
);
const { schemas, parameters } = components;

test.each([
  ['MIN_TEMPERATURE_C', schemas.Temperature.minimum],
  ['MAX_TEMPERATURE_C', schemas.Temperature.maximum],
  ['MIN_FEVER_THRESHOLD_C', schemas.FeverThreshold.minimum],
  ['MAX_FEVER_THRESHOLD_C', schemas.FeverThreshold.maximum],
  ['MAX_NOTE_LENGTH', schemas.Note.maxLength],
  ['MAX_NAME_LENGTH', schemas.Name.maxLength],
  ['MAX_EMAIL_LENGTH', schemas.Email.maxLength],
  ['MIN_PASSWORD_LENGTH', schemas.NewPassword.minLength],
  ['MAX_PASSWORD_LENGTH', schemas.NewPassword.maxLength],
  ['MAX_GROUP_NAME_LENGTH', schemas.GroupInput.properties.name.maxLength],
  ['MAX_GROUP_ADMIN_COUNT', schemas.GroupInput.properties.adminIds.maxItems],
  ['MAX_REFERENCE_NUMBER_LENGTH', schemas.ReferenceNumber.maxLength],
  ['MAX_SEARCH_LENGTH', parameters.search.schema.maxLength],
  ['MAX_PLACE_LENGTH', schemas.ItineraryInput.properties.place.maxLength],
  ['MAX_PURPOSE_LENGTH', schemas.ItineraryInput.properties.purpose.maxLength],
  ['MAX_ANNOUNCEMENT_TITLE_LENGTH', schemas.AnnouncementInput.properties.title.maxLength],
  ['MAX_ANNOUNCEMENT_BODY_LENGTH', schemas.AnnouncementInput.properties.body.maxLength],
])('%s equals the limit in the API schema', (name, expected) => {
  expect(Reflect.get(limits, name)).toBe(expected);
});

test.each([
  [`${limits.MAX_ITINERARY_DAYS} days`, paths['/itineraries'].post],
  [`${limits.MAX_ABSENCE_DAYS} days`, paths['/people/{id}/absence'].put],
  [`${limits.MAX_REPORT_DAYS} days`, paths['/reports'].post],
  [`${formatNumber(limits.MAX_IMPORT_ROW_COUNT)} rows`, paths['/people/import'].post],
  [`${limits.MAX_IMPORT_MEGABYTES} MB`, paths['/people/import'].post],
  [`${limits.EDIT_WINDOW_HOURS} hours`, paths['/readings/{id}'].patch],
])('the API documents the limit of %s', (limit, operation) => {
  expect(operation.description).toContain(limit);
});

test.each([
  ['Email', EMAIL_PATTERN],
  ['TimeOfDay', TIME_PATTERN],
])('the %s pattern equals the one in the API schema', (name, pattern) => {
  expect(pattern.source).toBe(schemas[name].pattern);
});

test.each([
  ['role', ROLE_LABELS, schemas.Role.enum],
  ['method', METHOD_LABELS, schemas.Method.enum],
  ['symptom', SYMPTOM_LABELS, schemas.Symptoms.items.enum],
  [
    'import row error',
    ROW_ERROR_MESSAGES,
    schemas.ImportResult.properties.rows.items.properties.errorCode.enum,
  ],
  ['organisation type', ORGANISATION_TYPE_LABELS, schemas.OrganisationType.enum],
])('every %s has a label', (_name, labels, values) => {
  expect(Object.keys(labels).sort()).toEqual([...values].sort());
});
