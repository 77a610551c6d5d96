import { createToken } from '../auth/tokens.js';
import { getPageUrl } from '../links.js';
import { listInvitationDetails } from './invitationDetails.js';
import { INVITATION_LIFETIME_DAYS } from './invitePeople.js';

export function createInvitationMailHandler({ repositories, mailer, config }) {
  const { invitations, organisations, people } = repositories;

  return {
    async run({ invitationId }) {
      const { token, tokenHash } = createToken();
      const isOpen = await invitations.updateOpen(invitationId, { tokenHash });
      if (!isOpen) return;

      const { orgId, personId, invitedById, email } = await invitations.findById(invitationId);
      const { name: orgName } = await organisations.findById(orgId);
      const person = await people.findById(orgId, personId);
      const inviter = invitedById && (await people.findById(orgId, invitedById));
      const opening = inviter ? `${inviter.name} has invited you` : 'You have been invited';
      await mailer.send({
        to: email,
        subject: `Join ${orgName} on Thermoroll`,
        heading: `Hello ${person.name}`,
        paragraphs: [
          `${opening} to join ${orgName} on Thermoroll, where you can record your temperature in a few seconds.`,
        ],
        details: listInvitationDetails({ ...person, orgName, email }),
        action: {
          label: 'Accept invitation',
          url: getPageUrl(config, '/links/invitation', { token }),
        },
        footnote: `The link works for ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
      });
    },
  };
}
