import { formatNumber, joinDetails } from './text';

/** The number of people expected to measure. Absent people are left out. */
export const getExpectedCount = ({ measuredCount, unmeasuredCount }) =>
  measuredCount + unmeasuredCount;

const getOverdueCount = ({ counts, deadlineAt }, nowMs) =>
  nowMs >= Date.parse(deadlineAt) ? counts.unmeasuredCount : 0;

/**
 * Returns the summary's rows with `overdueCount`: most fevers first, then most overdue, then by
 * name. A summary from an earlier day gives rows without `counts`.
 */
export const listGroupRows = (summary, { today, nowMs }) => {
  if (summary.localDate < today) {
    return summary.groups.map(({ groupId, name }) => ({ groupId, name }));
  }
  return summary.groups
    .map((group) => ({ ...group, overdueCount: getOverdueCount(group, nowMs) }))
    .sort(
      (first, second) =>
        second.counts.feverCount - first.counts.feverCount ||
        second.overdueCount - first.overdueCount,
    );
};

const describeAbsences = (absentCount, sickCount) => {
  const text = `${formatNumber(absentCount)} away`;
  if (sickCount === 0) return text;
  return sickCount === absentCount ? `${text} sick` : `${text} (${formatNumber(sickCount)} sick)`;
};

/** "9 away sick · 6 not joined yet" */
export const describeUncounted = ({ counts, absentSickCount, invitedCount }) =>
  joinDetails(
    counts.absentCount > 0 && describeAbsences(counts.absentCount, absentSickCount),
    invitedCount > 0 && `${formatNumber(invitedCount)} not joined yet`,
  );

export const describeProgress = ({ counts, groups }) => {
  const expectedCount = getExpectedCount(counts);
  const groupRows = groups.filter(({ groupId }) => groupId);
  const hasNoCheck = groupRows.length > 0 && groupRows.every((row) => !row.isMeasurementDay);
  if (expectedCount === 0) return hasNoCheck ? 'No check today' : 'Nobody is due today';
  return `${formatNumber(counts.measuredCount)} of ${formatNumber(expectedCount)} measured`;
};
