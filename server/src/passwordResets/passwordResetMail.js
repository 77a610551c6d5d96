import { createToken } from '../auth/tokens.js';
import { addMilliseconds, HOUR_MS } from '../dates.js';
import { getPageUrl } from '../links.js';

export const PASSWORD_RESET_LIFETIME_MS = HOUR_MS;
export const PASSWORD_RESET_MAIL_JOB = { type: 'passwordResetMail', lane: 'account' };

export function createPasswordResetMailHandler({ repositories, mailer, config, clock }) {
  const { passwordResets, accounts } = repositories;

  return {
    async run({ resetId }) {
      const { token, tokenHash } = createToken();
      // The hour starts now, so that an SMTP outage does not deliver an expired link.
      const expiresAt = addMilliseconds(clock.now(), PASSWORD_RESET_LIFETIME_MS);
      const isUnused = await passwordResets.updateUnused(resetId, { tokenHash, expiresAt });
      if (!isUnused) return;

      const { accountId } = await passwordResets.findById(resetId);
      const { email } = await accounts.findById(accountId);
      await mailer.send({
        to: email,
        subject: 'Reset your Thermoroll password',
        heading: 'Reset your password',
        paragraphs: [`Someone asked to reset the Thermoroll password for ${email}.`],
        action: {
          label: 'Choose a new password',
          url: getPageUrl(config, '/links/password-reset', { token }),
        },
        footnote:
          'The link works once, for 1 hour. If it wasn’t you, ignore this email and your password stays the same.',
      });
    },
  };
}
