import { getAppUrl } from '../links.js';
import { buildNewPasswordField, hasFieldErrors } from './formFields.js';
import { buildExpiredPage, buildSignInPage, createPageErrorHandler } from './outcomePages.js';

const PATH = '/links/password-reset';

function buildFormPage(config, { email, token, password }) {
  return {
    heading: 'Choose a new password',
    paragraphs: ['This signs you out on all your devices.'],
    details: [{ label: 'Account', value: email }],
    appLink: {
      label: 'Open in the app',
      url: getAppUrl(config, 'password-reset', { token }),
      opensAutomatically: password === undefined,
    },
    form: {
      path: PATH,
      token,
      username: email,
      fields: [buildNewPasswordField('New password', password)],
      submitLabel: 'Save password',
    },
  };
}

export function addPasswordResetPage(router, context, passwordResetService) {
  const { config, sendPage } = context;

  router.get(PATH, async (request, response) => {
    const { token = '' } = request.query;
    const { email } = await passwordResetService.previewPasswordReset(token);
    sendPage(response, buildFormPage(config, { email, token }));
  });

  router.post(PATH, async (request, response) => {
    const { token = '', password = '' } = request.body;
    const { email } = await passwordResetService.previewPasswordReset(token);
    const formPage = buildFormPage(config, { email, token, password });
    if (hasFieldErrors(formPage)) {
      sendPage(response.status(422), formPage);
      return;
    }
    await passwordResetService.resetPassword({ token, password });
    const message = 'Sign in to the app with your new password.';
    sendPage(response, buildSignInPage(config, { heading: 'Password changed', message, email }));
  });

  const expiredPage = buildExpiredPage(config, {
    message:
      'A password reset link works once, for 1 hour, and only the newest one works. Request a fresh link with “Forgot password” in the app.',
    label: 'Request a new link',
    appPath: 'forgot-password',
  });
  router.use(PATH, createPageErrorHandler(context, expiredPage));
}
