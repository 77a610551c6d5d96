import { api, defineFullListQuery } from '../api';
import { defineMembershipMutation } from './peopleApi';

export const groupsApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['listGroups']} */
    getGroups: defineFullListQuery(builder, { url: '/groups', providesTags: ['Groups'] }),
    /** @see {import('../../services/apiTypes').operations['createGroup']} */
    createGroup: defineMembershipMutation(builder, (data) => ({
      method: 'post',
      url: '/groups',
      data,
    })),
    /** @see {import('../../services/apiTypes').operations['updateGroup']} */
    updateGroup: defineMembershipMutation(builder, ({ id, ...data }) => ({
      method: 'patch',
      url: `/groups/${id}`,
      data,
    })),
    /** @see {import('../../services/apiTypes').operations['deleteGroup']} */
    deleteGroup: defineMembershipMutation(builder, (id) => ({
      method: 'delete',
      url: `/groups/${id}`,
    })),
  }),
});

export const {
  useGetGroupsQuery,
  useCreateGroupMutation,
  useUpdateGroupMutation,
  useDeleteGroupMutation,
} = groupsApi;
