import { randomUUID } from 'node:crypto';
import { getLocalDate } from '../dates.js';

/** Returns a new person record, by default an active member. `orgId` and `name` are required. */
export function buildPerson({ status = 'active', ...fields }, { now, timezone }) {
  return {
    id: randomUUID(),
    groupId: null,
    email: null,
    referenceNumber: null,
    role: 'member',
    status,
    joinedDate: status === 'invited' ? null : getLocalDate(now, timezone),
    reminderTime: null,
    feverAlertsEnabled: true,
    lastRemindedAt: null,
    createdAt: now,
    erasedAt: null,
    ...fields,
  };
}
