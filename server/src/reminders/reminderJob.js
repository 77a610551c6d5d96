import { getLocalDate } from '../dates.js';

export const REMINDER_JOB = { type: 'reminder', lane: 'alert' };

export function createReminderJobHandler({ repositories, mailer, clock, config }) {
  function createMessage(person, organisation) {
    const instruction = person.hasSignIn
      ? 'It only takes a moment to record it in Thermoroll.'
      : 'Please ask a group administrator to take it.';
    return {
      to: person.email,
      subject: "Reminder: today's temperature check",
      heading: "Today's temperature is still missing",
      paragraphs: [
        `${organisation.name} has no temperature for ${person.name} today. ${instruction}`,
      ],
      action: person.hasSignIn ? { label: 'Open Thermoroll', url: config.appLinkUrl } : undefined,
    };
  }

  return {
    /** Sends nothing when the reminder became obsolete while the job was queued. */
    async run({ orgId, personId, localDate }) {
      const [organisation, person, [rosterPerson]] = await Promise.all([
        repositories.organisations.findById(orgId),
        repositories.people.findById(orgId, personId),
        repositories.roster.listPeople(orgId, localDate, {
          personId,
          hasReading: false,
          hasAbsence: false,
        }),
      ]);
      if (!rosterPerson?.email) return;
      if (getLocalDate(clock.now(), organisation.timezone) !== localDate) return;
      await mailer.send(createMessage(person, organisation));
    },
  };
}
