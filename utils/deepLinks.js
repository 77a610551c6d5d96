import { getStateFromPath } from '@react-navigation/native';
import { z } from 'zod';

const LINK_PREFIX = 'thermoroll://';

const LINK_CONFIG = {
  screens: {
    Login: 'login',
    Registration: 'register',
    ForgotPassword: 'forgot-password',
    InviteAcceptance: 'invitation',
    ResetPassword: 'password-reset',
  },
};

const emailParamsSchema = z.object({ email: z.string().trim().toLowerCase().optional() });
const tokenParamsSchema = z.object({ token: z.string().min(1) });

const PARAMS_SCHEMAS = {
  Login: emailParamsSchema,
  Registration: z.object({}),
  ForgotPassword: emailParamsSchema,
  InviteAcceptance: tokenParamsSchema,
  ResetPassword: tokenParamsSchema,
};

/** Returns the route `{ name, params }` that `url` opens, or null for any other URL. */
export const parseDeepLink = (url) => {
  if (!url?.startsWith(LINK_PREFIX)) return null;
  const route = getStateFromPath(url.slice(LINK_PREFIX.length), LINK_CONFIG)?.routes[0];
  const params = PARAMS_SCHEMAS[route?.name]?.safeParse(route.params ?? {}).data;
  return params ? { name: route.name, params } : null;
};

/**
 * Decides how to handle a link's route, given the signed-in person's email or null.
 *
 * @returns {'open' | 'confirmSignOut' | 'alreadySignedIn'}
 */
export const getLinkAction = ({ name, params }, signedInEmail) => {
  if (!signedInEmail) return 'open';
  if (name === 'Registration') return 'confirmSignOut';
  if (name !== 'Login') return 'open';
  return params.email && params.email !== signedInEmail ? 'confirmSignOut' : 'alreadySignedIn';
};

/** Whether the server refused a link's token as expired, used, unknown or malformed. */
export const isExpiredLinkError = (error) =>
  error?.code === 'token_expired' || error?.field === 'token';
