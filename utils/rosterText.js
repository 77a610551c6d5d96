import { formatInlineDate } from './dateFormat';
import { getLocalTime } from './dates';
import { formatSymptoms } from './readingDetails';
import { summariseReadings } from './readings';
import { formatDegrees } from './temperature';
import { formatCount, formatPeopleCount, joinDetails } from './text';

const MINUTE_MS = 60_000;
const COUNTDOWN_MINUTES = 60;

/** "today", "until tomorrow" or "until 14 Jan" */
export const formatAbsenceEnd = ({ endDate }, today) =>
  endDate === today ? 'today' : `until ${formatInlineDate(endDate, today)}`;

/** "No. 00417", or null for a person without a reference number. */
export const formatReferenceNumber = ({ referenceNumber }) =>
  referenceNumber ? `No. ${referenceNumber}` : null;

/** The name, followed by the reference number when someone else on the roster has the same one. */
export const formatDistinctName = (person) =>
  person.hasNamesake && person.referenceNumber
    ? `${person.name} (${formatReferenceNumber(person)})`
    : person.name;

/** The reading whose value a row shows: the highest on a day with a fever, otherwise the latest. */
export const getDisplayedReading = ({ readings }) => {
  const { latestReading, highestReading, hasFever } = summariseReadings(readings);
  return hasFever ? highestReading : latestReading;
};

const describeOtherReading = (person, displayedReading, timezone) => {
  const { latestReading, highestReading } = summariseReadings(person.readings);
  const formatReading = ({ valueC, measuredAt }) =>
    `${formatDegrees(valueC)} at ${getLocalTime(measuredAt, timezone)}`;

  if (displayedReading !== latestReading) return `now ${formatReading(latestReading)}`;
  if (displayedReading !== highestReading) return `highest ${formatReading(highestReading)}`;
  return null;
};

const describeReadings = (person, { timezone, viewerId }) => {
  const reading = getDisplayedReading(person);
  const symptoms = [...new Set(person.readings.flatMap((each) => each.symptoms))];
  const enteredBy = reading.enteredById === viewerId ? 'you' : reading.enteredByName;
  return joinDetails(
    getLocalTime(reading.measuredAt, timezone),
    describeOtherReading(person, reading, timezone),
    formatSymptoms(symptoms),
    reading.isProxy && `Filled in by ${enteredBy}`,
  );
};

const describeUnmeasured = ({ deadlineAt, remindedAt }, { timezone, isOverdue, isPastDate }) => {
  const reminder = remindedAt && `reminded ${getLocalTime(remindedAt, timezone)}`;
  if (isPastDate || !deadlineAt) return { details: joinDetails('Not measured', reminder) };

  const deadline = getLocalTime(deadlineAt, timezone);
  if (!isOverdue) return { details: joinDetails(`Due by ${deadline}`, reminder) };
  return { alert: reminder ? 'Overdue' : `Overdue since ${deadline}`, details: reminder };
};

/**
 * Returns the subtitle of a roster row: an optional `alert`, shown in red, and its `details`.
 *
 * @param {object} context timezone, today, viewerId, isOverdue and isPastDate.
 */
export const describeStatus = (person, context) => {
  switch (person.measurementStatus) {
    case 'measured':
      return { details: describeReadings(person, context) };
    case 'unmeasured':
      return describeUnmeasured(person, context);
    case 'absent': {
      const reason = person.absence.reason === 'sick' ? 'Off sick' : 'Away';
      return { details: `${reason} ${formatAbsenceEnd(person.absence, context.today)}` };
    }
    case 'notRequired':
      return { details: 'No reading needed' };
    default:
      return { details: 'Status unknown' };
  }
};

/** Returns the pill that counts down to a roster's deadline. */
export const describeDeadline = ({ dailyDeadline, deadlineAt }, nowMs) => {
  const remainingMinutes = Math.ceil((Date.parse(deadlineAt) - nowMs) / MINUTE_MS);
  if (remainingMinutes <= 0) return { tone: 'danger', label: `Deadline ${dailyDeadline} passed` };
  if (remainingMinutes > COUNTDOWN_MINUTES) {
    return { tone: 'neutral', label: `Due by ${dailyDeadline}` };
  }
  return { tone: 'warning', label: `Due ${dailyDeadline} · in ${remainingMinutes} min` };
};

/** "Class 7B · 5 left" or "Class 7B · done" */
export const formatGroupProgress = (name, roster) => {
  if (!roster || roster.isOutdated || roster.people.length === 0) return name;
  if (!roster.isMeasurementDay) return joinDetails(name, 'no check');
  const { unmeasuredCount } = roster.counts;
  return joinDetails(name, unmeasuredCount > 0 ? `${unmeasuredCount} left` : 'done');
};

export const formatInvitedCount = (invitedCount) =>
  `${formatCount(invitedCount, 'invited person has', 'invited people have')} not joined yet`;

/** Reports the result of a reminder to the administrator who sent it. */
export const describeReminderResult = ({ remindedCount, recentlyRemindedCount, noEmailCount }) =>
  [
    remindedCount > 0 ? `Reminded ${formatPeopleCount(remindedCount)}.` : 'No reminders sent.',
    recentlyRemindedCount > 0 &&
      `${formatCount(recentlyRemindedCount, 'was', 'were')} reminded in the last 30 minutes.`,
    noEmailCount > 0 && `${formatCount(noEmailCount, 'has', 'have')} no email.`,
  ]
    .filter(Boolean)
    .join(' ');
