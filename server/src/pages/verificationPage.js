import { REGISTRATION_LIFETIME_HOURS } from '../registrations/registrationMail.js';
import { buildExpiredPage, buildSignInPage, createPageErrorHandler } from './outcomePages.js';

const PATH = '/auth/verify';

export function addVerificationPage(router, context, registrationService) {
  const { config, sendPage } = context;

  router.get(PATH, async (request, response) => {
    const { token = '' } = request.query;
    const { orgName, isPersonal, email } = await registrationService.verifyRegistration(token);
    const subject = isPersonal ? 'Your temperature log' : orgName;
    const message = `${subject} is ready. Sign in to the app with the password you chose.`;
    const content = { heading: 'Email confirmed', message, email, opensAutomatically: true };
    sendPage(response, buildSignInPage(config, content));
  });

  const expiredPage = buildExpiredPage(config, {
    message: `A registration link works for ${REGISTRATION_LIFETIME_HOURS} hours, and only the newest one works. Look for a newer email, or request a fresh link in the app.`,
    label: 'Request a new link',
    appPath: 'register',
  });
  router.use(PATH, createPageErrorHandler(context, expiredPage));
}
