import { api, TAG_TYPES } from '../api';

export const accountApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['changePassword']} */
    changePassword: builder.mutation({
      query: (data) => ({ method: 'post', url: '/me/password', data }),
    }),
    /** @see {import('../../services/apiTypes').operations['deleteMe']} */
    deleteMe: builder.mutation({
      query: (data) => ({ method: 'delete', url: '/me', data }),
    }),
    /** @see {import('../../services/apiTypes').operations['updateOrganisation']} */
    updateOrganisation: builder.mutation({
      query: (data) => ({ method: 'patch', url: '/organisation', data }),
      invalidatesTags: (_result, error) => (error ? [] : TAG_TYPES),
    }),
    /** @see {import('../../services/apiTypes').operations['deleteOrganisation']} */
    deleteOrganisation: builder.mutation({
      query: (data) => ({ method: 'delete', url: '/organisation', data }),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useDeleteMeMutation,
  useUpdateOrganisationMutation,
  useDeleteOrganisationMutation,
} = accountApi;
