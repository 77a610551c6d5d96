import { aliasColumns, toRow } from '../database/rows.js';

const READING_FIELDS = [
  'id',
  'orgId',
  'personId',
  'groupId',
  'valueC',
  'method',
  'measuredAt',
  'localDate',
  'symptoms',
  'note',
  'enteredById',
  'enteredByRole',
  'isProxy',
  'isFever',
  'feverThresholdC',
  'isEdited',
  'deleted',
  'createdAt',
  'updatedAt',
];

export const READING_COLUMNS = aliasColumns('readings', READING_FIELDS);

// Runs for every saved reading, so it is not assembled by the query builder.
export const INSERT_READINGS = `insert into readings (${Object.values(READING_COLUMNS)}) values ?`;

/** Returns the values of `reading` in the column order of INSERT_READINGS. */
export function toReadingValues(reading) {
  return READING_FIELDS.map((field) =>
    field === 'symptoms' ? JSON.stringify(reading.symptoms) : reading[field],
  );
}

/** The columns that `joinNames` makes available. */
export const NAME_COLUMNS = {
  personName: 'people.name',
  referenceNumber: 'people.reference_number',
  groupName: 'person_groups.name',
};

export function joinNames(query) {
  query
    .leftJoin('people', 'people.id', 'readings.person_id')
    .leftJoin('person_groups', 'person_groups.id', 'readings.group_id');
}

/**
 * Keeps the readings beyond `sortKey` in the direction of `operator` (`<` or `>`). The condition
 * is spelled out because MySQL does not use an index range for a tuple comparison.
 */
export function whereBeyond(query, operator, { localDate, measuredAt, sequenceNumber }) {
  query.whereRaw(
    `(readings.local_date ${operator} :localDate or (readings.local_date = :localDate and
      (readings.measured_at ${operator} :measuredAt or (readings.measured_at = :measuredAt and
        readings.sequence_number ${operator} :sequenceNumber))))`,
    { localDate, measuredAt, sequenceNumber },
  );
}

export function orderByTime(query, order) {
  query
    .orderBy('readings.local_date', order)
    .orderBy('readings.measured_at', order)
    .orderBy('readings.sequence_number', order);
}

export function toReadingRow(record) {
  const row = toRow(record);
  return record.symptoms ? { ...row, symptoms: JSON.stringify(record.symptoms) } : row;
}

export function parseReadingRow(row) {
  return row && { ...row, symptoms: JSON.parse(row.symptoms) };
}
