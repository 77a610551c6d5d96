import { createErrorHandler } from '../http/errorHandler.js';
import { getAppUrl } from '../links.js';

/** A success page whose next step is signing in to the app as `email`. */
export function buildSignInPage(config, { heading, message, email, opensAutomatically }) {
  return {
    icon: 'check',
    heading,
    paragraphs: [message],
    details: [{ label: 'Sign in as', value: email }],
    appLink: {
      label: 'Open Thermoroll',
      url: getAppUrl(config, 'login', { email }),
      opensAutomatically,
    },
  };
}

/** `appPath` is the screen where the user can continue. */
export function buildExpiredPage(config, { message, label, appPath }) {
  return {
    icon: 'clock',
    heading: 'This link has expired',
    paragraphs: [message],
    appLink: { label, url: getAppUrl(config, appPath) },
  };
}

function buildErrorPage(config, { code, retryAfterSeconds }) {
  if (code === 'account_exists') {
    return {
      heading: 'Account already exists',
      paragraphs: ['This email already has a Thermoroll account. Sign in with it instead.'],
      appLink: { label: 'Open Thermoroll', url: getAppUrl(config, 'login') },
    };
  }
  if (code === 'rate_limited') {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    const delay = minuteCount === 1 ? '1 minute' : `${minuteCount} minutes`;
    return { heading: 'Too many attempts', paragraphs: [`Try again in ${delay}.`] };
  }
  return {
    heading: 'That didn’t work',
    paragraphs: ['We couldn’t complete your request. Go back and try again in a moment.'],
  };
}

/** Returns error middleware for a page's route, which answers in HTML instead of JSON. */
export function createPageErrorHandler({ config, logger, sendPage }, expiredPage) {
  return createErrorHandler(logger, (response, error) => {
    const isExpired = error.code === 'token_expired';
    sendPage(
      response,
      isExpired ? expiredPage : { icon: 'warning', ...buildErrorPage(config, error) },
    );
  });
}
