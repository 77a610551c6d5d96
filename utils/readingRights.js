import { EDIT_WINDOW_HOURS } from '../data/limits';

const EDIT_WINDOW_MS = EDIT_WINDOW_HOURS * 60 * 60 * 1000;

/** Returns null for an unsent reading, whose window starts when the server stores it. */
export const getEditDeadlineMs = ({ createdAt }) =>
  createdAt ? Date.parse(createdAt) + EDIT_WINDOW_MS : null;

const getEditRestriction = (reading, viewer, nowMs) => {
  if (reading.deleted) return 'deleted';
  if (reading.enteredById !== viewer.id) return 'enteredByOther';
  const deadlineMs = getEditDeadlineMs(reading);
  return deadlineMs !== null && nowMs > deadlineMs ? 'editWindowExpired' : null;
};

/** Returns what `viewer` may do with `reading` at `nowMs`, and the `restriction` on editing it. */
export const getReadingRights = (reading, viewer, nowMs) => {
  const restriction = getEditRestriction(reading, viewer, nowMs);
  const canEdit = restriction === null;
  const canDelete = canEdit || (viewer.role === 'chiefAdmin' && !reading.deleted);
  return { canEdit, canDelete, restriction };
};

/** Tells the user why editing is not offered, and who can delete the reading. */
export const describeRestriction = ({ restriction, canDelete }) => {
  const reason =
    restriction === 'enteredByOther'
      ? 'Only the person who entered a reading can edit it.'
      : `This reading was entered more than ${EDIT_WINDOW_HOURS} hours ago, so it can no longer be edited.`;
  const remedy = canDelete
    ? 'As a chief administrator, you can delete it.'
    : 'If it’s wrong, ask a chief administrator to delete it.';
  return `${reason} ${remedy}`;
};
