import { createInvitationMailHandler } from '../invitations/invitationMail.js';
import { INVITATION_MAIL_JOB } from '../invitations/invitePeople.js';

/**
 * Maps each job type to `{ run(payload), onFailure?(payload, error), maxAttempts? }`.
 * `run` may be repeated after a crash; `onFailure` follows the last failed attempt.
 */
export function createJobHandlers(dependencies) {
  return {
    [INVITATION_MAIL_JOB.type]: createInvitationMailHandler(dependencies),
  };
}
