import { api } from '../api';

export const rosterApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['getRoster']} */
    getRoster: builder.query({
      query: (groupId) => ({ url: '/roster', params: { groupId } }),
      providesTags: ['Roster'],
    }),
  }),
});

export const { useGetRosterQuery } = rosterApi;
