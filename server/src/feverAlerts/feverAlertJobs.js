import { addMilliseconds, getLocalDate, MINUTE_MS } from '../dates.js';
import { enqueueJobs } from '../jobs/jobQueue.js';

export const FEVER_ALERT_JOB = { type: 'feverAlert', lane: 'alert' };
export const FEVER_ALERT_MAIL_JOB = { type: 'feverAlertMail', lane: 'alert' };

const FEVER_ALERT_DELAY_MS = 2 * MINUTE_MS;

export function needsFeverAlert(reading, { timezone }, now) {
  return reading.isFever && reading.localDate === getLocalDate(now, timezone);
}

export function scheduleFeverAlert(transaction, { orgId, personId, localDate }, now) {
  const runAt = addMilliseconds(now, FEVER_ALERT_DELAY_MS);
  return enqueueJobs(transaction, FEVER_ALERT_JOB, [{ orgId, personId, localDate }], runAt);
}

/**
 * Covers all unreported fevers in the person's current group with one mail job per recipient. It
 * does nothing when the person's fever is already covered, or was corrected or deleted meanwhile.
 */
export function createFeverAlertJobHandler({ runInTransaction, clock }) {
  return {
    run({ orgId, personId, localDate }) {
      return runInTransaction(async (transaction) => {
        const person = await transaction.people.findById(orgId, personId);
        if (!person) return;
        const { groupId } = person;
        const fevers = await transaction.feverAlerts.listUnreported(orgId, groupId, localDate);
        const personIds = new Set(fevers.map((fever) => fever.personId));
        if (!personIds.has(personId)) return;

        // When two jobs race, the primary key fails one, and its retry finds nothing to report.
        await transaction.feverAlerts.markReported(orgId, [...personIds], localDate);
        const recipientIds = await transaction.feverAlerts.listRecipientIds(orgId, groupId);
        const payloads = recipientIds
          .filter((recipientId) => fevers.some(({ enteredById }) => enteredById !== recipientId))
          .map((recipientId) => ({ orgId, groupId, recipientId, feverCount: personIds.size }));
        await enqueueJobs(transaction, FEVER_ALERT_MAIL_JOB, payloads, clock.now());
      });
    },
  };
}

function createMessage(recipient, groupName, feverCount, appLinkUrl) {
  const subject = `${feverCount === 1 ? 'Fever' : 'Fevers'} recorded in ${groupName}`;
  const people = feverCount === 1 ? 'one person' : `${feverCount} people`;
  return {
    to: recipient.email,
    subject,
    heading: subject,
    paragraphs: [
      `A fever has been recorded for ${people} in ${groupName}.`,
      'Names and temperatures are never sent in alerts. Open Thermoroll to see them.',
    ],
    action: { label: 'Open Thermoroll', url: appLinkUrl },
    footnote: 'You can turn off fever alerts in Settings.',
  };
}

export function createFeverAlertMailJobHandler({ repositories, mailer, config }) {
  return {
    async run({ orgId, groupId, recipientId, feverCount }) {
      const recipientIds = await repositories.feverAlerts.listRecipientIds(orgId, groupId);
      if (!recipientIds.includes(recipientId)) return;

      const recipient = await repositories.people.findById(orgId, recipientId);
      const group = groupId && (await repositories.groups.findById(orgId, groupId));
      const { name } = group ?? (await repositories.organisations.findById(orgId));
      await mailer.send(createMessage(recipient, name, feverCount, config.appLinkUrl));
    },
  };
}
