import { api, defineFullListQuery, definePagedQuery } from '../api';

/** @see {import('../../services/apiTypes').operations['listAnnouncements']} */
const listOptions = { url: '/announcements', providesTags: ['Announcements'] };

export const announcementsApi = api.injectEndpoints({
  endpoints: (builder) => ({
    getAnnouncements: definePagedQuery(builder, listOptions),
    getAnnouncementDrafts: defineFullListQuery(builder, {
      ...listOptions,
      getParams: () => ({ status: 'draft' }),
    }),
    /** @see {import('../../services/apiTypes').operations['getAnnouncement']} */
    getAnnouncement: builder.query({
      query: (id) => ({ url: `/announcements/${id}` }),
      providesTags: ['Announcements'],
    }),
    /** @see {import('../../services/apiTypes').operations['saveAnnouncement']} */
    saveAnnouncement: builder.mutation({
      query: (data) => ({ method: 'post', url: '/announcements', data }),
      invalidatesTags: ['Announcements'],
    }),
    /** @see {import('../../services/apiTypes').operations['deleteAnnouncement']} */
    deleteAnnouncement: builder.mutation({
      query: (id) => ({ method: 'delete', url: `/announcements/${id}` }),
      invalidatesTags: ['Announcements'],
    }),
  }),
});

export const {
  useGetAnnouncementsInfiniteQuery,
  useGetAnnouncementDraftsQuery,
  useGetAnnouncementQuery,
  useDeleteAnnouncementMutation,
} = announcementsApi;
