import { randomUUID } from 'node:crypto';

const DEFAULT_FEVER_THRESHOLD_C = 37.5;

/** Returns a new organisation record. `name`, `type` and `timezone` are required. */
export function buildOrganisation(fields, now) {
  return {
    id: randomUUID(),
    feverThresholdC: DEFAULT_FEVER_THRESHOLD_C,
    isPersonal: false,
    createdAt: now,
    ...fields,
  };
}
