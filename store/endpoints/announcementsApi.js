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
  }),
});

export const { useGetAnnouncementsInfiniteQuery, useGetAnnouncementDraftsQuery } = announcementsApi;
