import { ABSENCE_REASON_LABELS, METHOD_LABELS } from '../data/labels';
import { formatDateRange, formatRelativeDate } from './dateFormat';
import { getLocalTime } from './dates';
import { getErrorMessage } from './errorMessages';
import { formatTemperature } from './temperature';
import { joinDetails } from './text';

const REJECTION_MESSAGES = {
  not_found: 'It has been deleted, or the person it is for no longer exists.',
  out_of_scope: 'You no longer have permission to make this change.',
  validation_failed: 'Some details were not accepted.',
};

const DESCRIBERS = {
  reading: (record, { today, timezone }) => ({
    icon: 'thermometer-outline',
    title: `${formatTemperature(record.valueC)}${record.isProxy ? ` for ${record.personName}` : ''}`,
    details: joinDetails(
      `${formatRelativeDate(record.localDate, today)}, ${getLocalTime(record.measuredAt, timezone)}`,
      METHOD_LABELS[record.method],
    ),
  }),
  itinerary: ({ place, startDate, endDate }, { today }) => ({
    icon: 'airplane-outline',
    title: place,
    details: joinDetails('Itinerary', formatDateRange(startDate, endDate, today)),
  }),
  announcementDraft: ({ title }) => ({
    icon: 'megaphone-outline',
    title: title || 'Untitled',
    details: 'Announcement',
  }),
  announcementRead: () => ({ icon: 'eye-outline', title: 'Announcement marked as read' }),
  absence: ({ personName, startDate, endDate, reason }, { today }) => ({
    icon: 'home-outline',
    title: `${personName} is away`,
    details: joinDetails(formatDateRange(startDate, endDate, today), ABSENCE_REASON_LABELS[reason]),
  }),
};

/** Returns the `icon`, `title` and `details` of an outbox entry. `context` has today and timezone. */
export const describeEntry = ({ kind, operation, record }, context) => {
  if (operation === 'save') return DESCRIBERS[kind](record, context);
  if (kind === 'absence') return { icon: 'home-outline', title: `${record.personName} is back` };
  const description = DESCRIBERS[kind](record, context);
  return { ...description, title: `Delete ${description.title}` };
};

export const getRejectionReason = ({ errorCode }) =>
  getErrorMessage({ code: errorCode }, REJECTION_MESSAGES);

/** Whether the entry has a form. A former administrator can no longer open an administrator's. */
export const isEntryEditable = ({ kind, operation }, role) => {
  if (operation !== 'save' || kind === 'announcementRead') return false;
  if (kind === 'announcementDraft') return role === 'chiefAdmin';
  return kind !== 'absence' || role !== 'member';
};

/** Groups unsent entries into the non-empty sections of a list, rejected ones first. */
export const groupEntriesByStatus = (entries) =>
  [
    { key: 'rejected', title: 'Needs your attention' },
    { key: 'pending', title: 'Waiting to send' },
  ]
    .map((section) => ({
      ...section,
      items: entries.filter(({ status }) => status === section.key),
    }))
    .filter(({ items }) => items.length > 0);
