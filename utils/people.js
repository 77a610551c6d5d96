import { ROLE_LABELS } from '../data/labels';
import { formatReferenceNumber } from './rosterText';
import { formatCount, formatPeopleCount, joinDetails } from './text';

const DAY_MS = 24 * 60 * 60 * 1000;

export const NO_GROUP_LABEL = 'No group';

export const PERSON_STATUS_LABELS = {
  active: 'Active',
  invited: 'Invited',
  deactivated: 'Deactivated',
};

/** Groups `people` into one list section per group, in order of first appearance. */
export const createGroupSections = (people) => {
  const sectionsByKey = new Map();
  for (const person of people) {
    const key = person.groupId ?? 'none';
    if (!sectionsByKey.has(key)) {
      sectionsByKey.set(key, { key, title: person.groupName ?? NO_GROUP_LABEL, items: [] });
    }
    sectionsByKey.get(key).items.push(person);
  }
  return [...sectionsByKey.values()];
};

const describeExpiry = ({ expiresAt }, nowMs) => {
  const remainingMs = Date.parse(expiresAt) - nowMs;
  if (remainingMs <= 0) return 'Link expired';
  if (remainingMs < DAY_MS) return 'Link expires within a day';
  return `Link expires in ${formatCount(Math.round(remainingMs / DAY_MS), 'day')}`;
};

/** "Link expires in 5 days" or "No sign-in"; null for a person with a sign-in or deactivated. */
export const describeSignIn = ({ hasSignIn, status, invitation }, nowMs) => {
  if (hasSignIn || status === 'deactivated') return null;
  if (invitation) return describeExpiry(invitation, nowMs);
  return status === 'invited' ? 'Needs a new link' : 'No sign-in';
};

/** The subtitle of a person's row. An invited member's role gives way to the link's expiry. */
export const describePerson = (person, nowMs) =>
  joinDetails(
    !(person.status === 'invited' && person.role === 'member') && ROLE_LABELS[person.role],
    formatReferenceNumber(person),
    describeSignIn(person, nowMs),
  );

export const describeBulkInvitation = ({ invitedCount, skippedCount }) => {
  const summary = `${formatPeopleCount(invitedCount)} invited.`;
  if (skippedCount === 0) return summary;
  return `${summary} ${formatPeopleCount(skippedCount)} skipped: their email is shared or already has an account.`;
};

/** Returns the group to preselect for a new person, when `groupIds` leaves no choice. */
export const getOnlyGroupId = (groupIds) => (groupIds?.length === 1 ? groupIds[0] : undefined);
