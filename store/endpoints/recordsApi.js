import { api, definePagedQuery } from '../api';

export const recordsApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['listReadings']} */
    getRecords: definePagedQuery(builder, { url: '/readings', providesTags: ['Records'] }),
    /** @see {import('../../services/apiTypes').operations['getDailyTotals']} */
    getDailyTotals: builder.query({
      query: (params) => ({ url: '/readings/daily-totals', params }),
      providesTags: ['Records'],
    }),
    /** @see {import('../../services/apiTypes').operations['getOrganisationRoster']} */
    getOrganisationRoster: definePagedQuery(builder, {
      url: '/organisation/roster',
      providesTags: ['Summary'],
    }),
  }),
});

export const {
  useGetRecordsInfiniteQuery,
  useGetDailyTotalsQuery,
  useGetOrganisationRosterInfiniteQuery,
} = recordsApi;
