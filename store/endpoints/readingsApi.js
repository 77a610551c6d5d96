import { api, defineFullListQuery, definePagedQuery } from '../api';

const HISTORY_PAGE_SIZE = 100;

/** @see {import('../../services/apiTypes').operations['listReadings']} */
const personReadingsOptions = {
  url: '/readings',
  getParams: (personId) => ({ personId, limit: HISTORY_PAGE_SIZE }),
  providesTags: (_result, _error, personId) => [{ type: 'PersonReadings', id: personId }],
};

export const readingsApi = api.injectEndpoints({
  endpoints: (builder) => ({
    // Separate endpoints, because only the signed-in person's history is kept for offline use.
    getMyReadings: definePagedQuery(builder, personReadingsOptions),
    getPersonReadings: definePagedQuery(builder, personReadingsOptions),
    getDeletedReadings: defineFullListQuery(builder, {
      ...personReadingsOptions,
      getParams: (personId) => ({ personId, deleted: true }),
    }),
    /** @see {import('../../services/apiTypes').operations['getReading']} */
    getReading: builder.query({
      query: (id) => ({ url: `/readings/${id}` }),
      providesTags: (_result, _error, id) => [{ type: 'Reading', id }],
    }),
  }),
});

export const {
  useGetDeletedReadingsQuery,
  useGetMyReadingsInfiniteQuery,
  useGetPersonReadingsInfiniteQuery,
  useGetReadingQuery,
} = readingsApi;
