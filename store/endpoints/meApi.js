import { api } from '../api';

export const meApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['getMe']} */
    getMe: builder.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
    }),
    /** @see {import('../../services/apiTypes').operations['updateMe']} */
    updateMe: builder.mutation({
      query: (data) => ({ method: 'patch', url: '/me', data }),
      invalidatesTags: ['Me', 'People'],
    }),
    /** @see {import('../../services/apiTypes').operations['getMyStatus']} */
    getMyStatus: builder.query({
      query: () => ({ url: '/me/status' }),
      providesTags: ['MyStatus'],
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation, useGetMyStatusQuery } = meApi;
