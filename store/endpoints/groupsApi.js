import { api, defineFullListQuery } from '../api';

export const groupsApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['listGroups']} */
    getGroups: defineFullListQuery(builder, { url: '/groups', providesTags: ['Groups'] }),
  }),
});

export const { useGetGroupsQuery } = groupsApi;
