import { randomUUID } from 'node:crypto';

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Returns a new group record. `orgId`, `name` and `dailyDeadline` are required. */
export function buildGroup({ measurementWeekdays = ALL_WEEKDAYS, ...fields }, now) {
  return {
    id: randomUUID(),
    measurementWeekdays: measurementWeekdays.toSorted(),
    createdAt: now,
    deletedAt: null,
    ...fields,
  };
}
