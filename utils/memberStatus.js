import { formatValueAndTime } from './dayStatusText';
import { summariseReadings } from './readings';
import { describeStatus } from './rosterText';
import { joinDetails } from './text';

const PILLS = {
  fever: { label: 'Fever today', icon: 'flame', isSolid: true },
  measured: { label: 'Measured', icon: 'checkmark-circle', tone: 'success' },
  absent: { label: 'Away', icon: 'bed-outline' },
  unmeasured: { label: 'Not measured', icon: 'time', tone: 'warning' },
  overdue: { label: 'Overdue', icon: 'time', tone: 'danger' },
  deactivated: { label: 'Deactivated' },
  invited: { label: 'Invited', tone: 'warning' },
};

const describeMeasuredDay = (readings, timezone) => {
  const { latestReading, highestReading, hasFever } = summariseReadings(readings);
  return {
    pill: hasFever ? PILLS.fever : PILLS.measured,
    title: formatValueAndTime(latestReading, timezone),
    details:
      highestReading === latestReading
        ? 'Latest today'
        : `Highest today ${formatValueAndTime(highestReading, timezone)}`,
  };
};

const describeUnmeasuredDay = (rosterPerson, context) => {
  if (rosterPerson?.measurementStatus === 'notRequired') {
    return { title: 'No check today', details: 'No reading needed' };
  }
  if (!rosterPerson?.deadlineAt) return { pill: PILLS.unmeasured, title: 'No reading today' };

  const isOverdue = context.nowMs >= Date.parse(rosterPerson.deadlineAt);
  const unmeasuredPerson = { ...rosterPerson, measurementStatus: 'unmeasured' };
  const { alert, details } = describeStatus(unmeasuredPerson, { ...context, isOverdue });
  return {
    pill: isOverdue ? PILLS.overdue : PILLS.unmeasured,
    title: 'No reading today',
    details: joinDetails(alert, details),
  };
};

/**
 * Returns the `pill`, `title` and `details` of a person's day, as an administrator sees it.
 *
 * @param {object} member
 * @param {string} [member.status] The person's account status.
 * @param {object[]} member.todayReadings Newest first.
 * @param {boolean} member.isKnown Whether `todayReadings` includes the server's.
 * @param {object} [member.rosterPerson] Their row in today's roster, if they are on one.
 * @param {object} context today, timezone and nowMs.
 */
export const describeMemberDay = (member, context) => {
  const { status, todayReadings, isKnown, absence, rosterPerson } = member;
  if (status === 'deactivated') {
    return {
      pill: PILLS.deactivated,
      title: 'No longer counted',
      details: 'Their past readings stay in records and reports.',
    };
  }
  if (status === 'invited') {
    return {
      pill: PILLS.invited,
      title: 'Not joined yet',
      details: 'They are counted once they accept their invitation.',
    };
  }

  const absenceText =
    absence && describeStatus({ measurementStatus: 'absent', absence }, context).details;
  if (todayReadings.length > 0) {
    const day = describeMeasuredDay(todayReadings, context.timezone);
    return { ...day, details: joinDetails(day.details, absenceText) };
  }
  if (absence) return { pill: PILLS.absent, title: absenceText, details: 'No reading needed' };
  if (!isKnown) return { title: 'Today’s status is unknown' };
  return describeUnmeasuredDay(rosterPerson, context);
};
