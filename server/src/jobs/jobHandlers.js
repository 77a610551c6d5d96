import {
  createFeverAlertJobHandler,
  createFeverAlertMailJobHandler,
  FEVER_ALERT_JOB,
  FEVER_ALERT_MAIL_JOB,
} from '../feverAlerts/feverAlertJobs.js';
import { createInvitationMailHandler } from '../invitations/invitationMail.js';
import { INVITATION_MAIL_JOB } from '../invitations/invitePeople.js';
import {
  createReadingDeletionHandler,
  READING_DELETION_JOB,
} from '../organisations/readingDeletionJob.js';
import {
  createPasswordResetMailHandler,
  PASSWORD_RESET_MAIL_JOB,
} from '../passwordResets/passwordResetMail.js';
import {
  createRegistrationMailHandler,
  REGISTRATION_MAIL_JOB,
} from '../registrations/registrationMail.js';
import { createReminderJobHandler, REMINDER_JOB } from '../reminders/reminderJob.js';
import { createReportJobHandler, REPORT_JOB } from '../reports/reportJob.js';

/**
 * Maps each job type to `{ run(payload), onFailure?(payload, error), maxAttempts? }`.
 * `run` may be repeated after a crash; `onFailure` follows the last failed attempt.
 */
export function createJobHandlers(dependencies) {
  return {
    [INVITATION_MAIL_JOB.type]: createInvitationMailHandler(dependencies),
    [PASSWORD_RESET_MAIL_JOB.type]: createPasswordResetMailHandler(dependencies),
    [READING_DELETION_JOB.type]: createReadingDeletionHandler(dependencies),
    [REGISTRATION_MAIL_JOB.type]: createRegistrationMailHandler(dependencies),
    [FEVER_ALERT_JOB.type]: createFeverAlertJobHandler(dependencies),
    [FEVER_ALERT_MAIL_JOB.type]: createFeverAlertMailJobHandler(dependencies),
    [REMINDER_JOB.type]: createReminderJobHandler(dependencies),
    [REPORT_JOB.type]: createReportJobHandler(dependencies),
  };
}
