import { getIpAddress } from '../http/rateLimit.js';
import { getAppUrl } from '../links.js';
import { createPageErrorHandler } from './outcomePages.js';

const PATH = '/account-deletion';

const SECTIONS = [
  {
    heading: 'What happens',
    items: [
      'Your sign-in, name, email, reference number, notes and itineraries are erased.',
      'Your readings stay in your organisation’s reports as “Deleted person”.',
      'If you registered as “Just me”, your whole log is erased.',
    ],
  },
];

const FIELD_ERRORS_BY_CODE = {
  invalid_credentials: { password: 'That email and password don’t match.' },
  last_chief_admin: {
    orgName:
      'You are the last chief administrator. Appoint another in the app first, or type your organisation’s name to delete it with everyone’s records.',
  },
  validation_failed: { orgName: 'That isn’t your organisation’s name.' },
};

function buildFormPage(config, { email, orgName }, errors = {}) {
  const fields = [
    { name: 'email', label: 'Email', type: 'email', autocomplete: 'username', value: email },
    { name: 'password', label: 'Password', type: 'password', autocomplete: 'current-password' },
  ];
  const isAskingForOrgName = Boolean(orgName || errors.orgName);
  if (isAskingForOrgName) {
    const label = 'Organisation name';
    fields.push({ name: 'orgName', label, type: 'text', autocomplete: 'off', value: orgName });
  }
  return {
    heading: 'Delete your account',
    paragraphs: ['This can’t be undone. It also works for a deactivated account.'],
    sections: SECTIONS,
    form: {
      path: PATH,
      fields: fields.map((field) => ({ ...field, error: errors[field.name] })),
      submitLabel: isAskingForOrgName ? 'Delete the whole organisation' : 'Delete my account',
      isDestructive: true,
    },
    links: [{ label: 'Forgot password', url: getAppUrl(config, 'forgot-password') }],
  };
}

function buildDeletedPage({ isOrganisationDeleted }) {
  const outcome = isOrganisationDeleted
    ? 'Your account and all its records have been erased.'
    : 'Your sign-in and personal details have been erased.';
  return {
    icon: 'check',
    heading: 'Account deleted',
    paragraphs: [`${outcome} You can now remove the app from your phone.`],
  };
}

export function addAccountDeletionPage(router, context, accountDeletionService) {
  const { config, sendPage } = context;

  router.get(PATH, (request, response) => sendPage(response, buildFormPage(config, {})));

  router.post(PATH, async (request, response) => {
    const { email = '', password = '', orgName } = request.body;
    const input = { email, password, orgName, ipAddress: getIpAddress(request) };
    try {
      const result = await accountDeletionService.deleteAccountByCredentials(input);
      sendPage(response, buildDeletedPage(result));
    } catch (error) {
      const fieldErrors = FIELD_ERRORS_BY_CODE[error.code];
      if (!fieldErrors) throw error;
      sendPage(
        response.status(error.status),
        buildFormPage(config, { email, orgName }, fieldErrors),
      );
    }
  });

  router.use(PATH, createPageErrorHandler(context));
}
