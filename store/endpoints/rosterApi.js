import { api } from '../api';

export const rosterApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['getRoster']} */
    getRoster: builder.query({
      query: (groupId) => ({ url: '/roster', params: { groupId } }),
      providesTags: ['Roster'],
    }),
    /** @see {import('../../services/apiTypes').operations['remindGroup']} */
    remindGroup: builder.mutation({
      query: (groupId) => ({ method: 'post', url: `/groups/${groupId}/remind` }),
      invalidatesTags: ['Roster'],
    }),
  }),
});

export const { useGetRosterQuery, useRemindGroupMutation } = rosterApi;
