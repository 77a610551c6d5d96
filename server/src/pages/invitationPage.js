import { listInvitationDetails } from '../invitations/invitationDetails.js';
import { INVITATION_LIFETIME_DAYS } from '../invitations/invitePeople.js';
import { getAppUrl } from '../links.js';
import { buildNameField, buildNewPasswordField, hasFieldErrors } from './formFields.js';
import { buildExpiredPage, buildSignInPage, createPageErrorHandler } from './outcomePages.js';

const PATH = '/links/invitation';

function buildFormPage(config, invitation, { token, name = invitation.name, password }) {
  return {
    heading: `Join ${invitation.orgName}`,
    paragraphs: ['Confirm your name and choose a password.'],
    details: listInvitationDetails(invitation),
    // Not opened automatically: most invitees lack the app, and iOS then shows an error.
    appLink: { label: 'Open in the app', url: getAppUrl(config, 'invitation', { token }) },
    form: {
      path: PATH,
      token,
      username: invitation.email,
      fields: [buildNameField(name), buildNewPasswordField('Password', password)],
      submitLabel: 'Join',
    },
  };
}

function buildJoinedPage(config, { orgName, email }) {
  const message = 'Install Thermoroll on your phone, if you haven’t yet, and sign in.';
  return buildSignInPage(config, { heading: `You’ve joined ${orgName}`, message, email });
}

export function addInvitationPage(router, context, acceptanceService) {
  const { config, sendPage } = context;

  router.get(PATH, async (request, response) => {
    const { token = '' } = request.query;
    const invitation = await acceptanceService.previewInvitation(token);
    sendPage(response, buildFormPage(config, invitation, { token }));
  });

  router.post(PATH, async (request, response) => {
    const { token = '', name = '', password = '' } = request.body;
    const invitation = await acceptanceService.previewInvitation(token);
    const formPage = buildFormPage(config, invitation, { token, name, password });
    if (hasFieldErrors(formPage)) {
      sendPage(response.status(422), formPage);
      return;
    }
    await acceptanceService.acceptInvitation({ token, name, password });
    sendPage(response, buildJoinedPage(config, invitation));
  });

  const expiredPage = buildExpiredPage(config, {
    message: `An invitation works once, for ${INVITATION_LIFETIME_DAYS} days, and only the newest one works. Ask your administrator to send it again. If you have already joined, sign in.`,
    label: 'Sign in',
    appPath: 'login',
  });
  router.use(PATH, createPageErrorHandler(context, expiredPage));
}
