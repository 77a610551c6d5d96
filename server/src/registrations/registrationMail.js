import { createToken } from '../auth/tokens.js';
import { getPageUrl } from '../links.js';

export const REGISTRATION_LIFETIME_HOURS = 24;
export const REGISTRATION_MAIL_JOB = { type: 'registrationMail', lane: 'account' };

export function createRegistrationMailHandler({ repositories, mailer, config }) {
  return {
    async run({ registrationId }) {
      const { token, tokenHash } = createToken();
      const isPending = await repositories.registrations.updatePending(registrationId, {
        tokenHash,
      });
      if (!isPending) return;

      const registration = await repositories.registrations.findById(registrationId);
      const { email, applicantName, orgName, isPersonal } = registration;
      const outcome = isPersonal
        ? 'start your own temperature log on Thermoroll'
        : `set up ${orgName} on Thermoroll. You will be its chief administrator`;
      await mailer.send({
        to: email,
        subject: 'Confirm your email for Thermoroll',
        heading: `Hello ${applicantName}`,
        paragraphs: [`Confirm your email address to ${outcome}.`],
        action: { label: 'Confirm email', url: getPageUrl(config, '/auth/verify', { token }) },
        footnote: `The link works for ${REGISTRATION_LIFETIME_HOURS} hours. If you didn’t ask for it, you can ignore this email.`,
      });
    },
  };
}
