import { api } from '../api';

export const summaryApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['getDailySummary']} */
    getDailySummary: builder.query({
      query: () => ({ url: '/daily-summary' }),
      providesTags: ['Summary'],
    }),
  }),
});

export const { useGetDailySummaryQuery } = summaryApi;
