import { api } from '../api';

const createPublicPost = (url) => (data) => ({ method: 'post', url, data, isPublic: true });

// A link works once, so its preview must not be refetched behind a form that has just used it.
export const LINK_PREVIEW_OPTIONS = { refetchOnFocus: false, refetchOnReconnect: false };

export const authApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['login']} */
    login: builder.mutation({ query: createPublicPost('/auth/login') }),
    /** @see {import('../../services/apiTypes').operations['requestRegistration']} */
    requestRegistration: builder.mutation({ query: createPublicPost('/auth/register-request') }),
    /** @see {import('../../services/apiTypes').operations['requestPasswordReset']} */
    requestPasswordReset: builder.mutation({ query: createPublicPost('/auth/forgot') }),
    /** @see {import('../../services/apiTypes').operations['previewPasswordReset']} */
    previewPasswordReset: builder.query({
      query: createPublicPost('/auth/reset/preview'),
      keepUnusedDataFor: 0,
    }),
    /** @see {import('../../services/apiTypes').operations['resetPassword']} */
    resetPassword: builder.mutation({ query: createPublicPost('/auth/reset') }),
    /** @see {import('../../services/apiTypes').operations['previewInvitation']} */
    previewInvitation: builder.query({
      query: createPublicPost('/invitations/preview'),
      keepUnusedDataFor: 0,
    }),
    /** @see {import('../../services/apiTypes').operations['acceptInvitation']} */
    acceptInvitation: builder.mutation({ query: createPublicPost('/invitations/accept') }),
  }),
});

export const {
  useLoginMutation,
  useRequestRegistrationMutation,
  useRequestPasswordResetMutation,
  usePreviewPasswordResetQuery,
  useResetPasswordMutation,
  usePreviewInvitationQuery,
  useAcceptInvitationMutation,
} = authApi;
