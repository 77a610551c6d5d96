import { assertCanManageGroup } from '../access/access.js';
import { getLocalDate, MINUTE_MS } from '../dates.js';
import { assertFound } from '../errors.js';
import { enqueueJobs } from '../jobs/jobQueue.js';
import { FACTS_BY_STATUS, getRemindedAt, isMeasurementDay } from '../roster/rosterRules.js';
import { REMINDER_JOB } from './reminderJob.js';

const MIN_REMINDER_INTERVAL_MS = 30 * MINUTE_MS;

export function createReminderService({ repositories, runInTransaction, clock }) {
  /** Queues a reminder for each of `personIds` not reminded recently, and returns their count. */
  function queueReminders(orgId, personIds, localDate, now) {
    const cutoff = new Date(now - MIN_REMINDER_INTERVAL_MS);
    return runInTransaction(async (transaction) => {
      const remindableIds = await transaction.reminders.lockRemindable(orgId, personIds, cutoff);
      await transaction.reminders.markReminded(orgId, remindableIds, now);
      const payloads = remindableIds.map((personId) => ({ orgId, personId, localDate }));
      await enqueueJobs(transaction, REMINDER_JOB, payloads, now);
      return remindableIds.length;
    });
  }

  async function remindGroup(caller, groupId) {
    const { orgId, organisation } = caller;
    const group = assertFound(await repositories.groups.findById(orgId, groupId), 'Group', groupId);
    assertCanManageGroup(caller, groupId);

    const now = clock.now();
    const localDate = getLocalDate(now, organisation.timezone);
    const people = await repositories.roster.listPeople(orgId, localDate, {
      rosterGroupId: groupId,
      ...FACTS_BY_STATUS.unmeasured,
      exemptGroupIds: isMeasurementDay(group, localDate) ? [] : [groupId],
    });
    const recipientIds = people.filter(({ email }) => email).map(({ id }) => id);
    const remindedCount = await queueReminders(orgId, recipientIds, localDate, now);
    return {
      remindedCount,
      noEmailCount: people.length - recipientIds.length,
      recentlyRemindedCount: recipientIds.length - remindedCount,
    };
  }

  async function getMyStatus({ orgId, personId, organisation: { timezone } }) {
    const localDate = getLocalDate(clock.now(), timezone);
    const [absence, lastRemindedAt] = await Promise.all([
      repositories.absences.findByDate(orgId, personId, localDate),
      repositories.reminders.findLastRemindedAt(orgId, personId),
    ]);
    return {
      absence: absence ?? null,
      remindedAt: getRemindedAt(lastRemindedAt, localDate, timezone),
    };
  }

  return { remindGroup, getMyStatus };
}
