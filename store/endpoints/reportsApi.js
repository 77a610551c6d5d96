import { api } from '../api';

const RECENT_REPORT_COUNT = 10;

export const reportsApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['listReports']} */
    getRecentReports: builder.query({
      query: () => ({ url: '/reports', params: { limit: RECENT_REPORT_COUNT } }),
      providesTags: ['Reports'],
    }),
    /** @see {import('../../services/apiTypes').operations['createReport']} */
    createReport: builder.mutation({
      query: ({ from, to, groupId }) => ({
        method: 'post',
        url: '/reports',
        data: { from, to, groupId, format: 'csv' },
      }),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const { useGetRecentReportsQuery, useCreateReportMutation } = reportsApi;
