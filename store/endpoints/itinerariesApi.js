import { api, defineFullListQuery, definePagedQuery } from '../api';

/** @see {import('../../services/apiTypes').operations['listItineraries']} */
const listOptions = { url: '/itineraries', providesTags: ['Itineraries'] };

export const itinerariesApi = api.injectEndpoints({
  endpoints: (builder) => ({
    getMyItineraries: definePagedQuery(builder, listOptions),
    getPersonItineraries: defineFullListQuery(builder, listOptions),
  }),
});

export const { useGetMyItinerariesInfiniteQuery, useGetPersonItinerariesQuery } = itinerariesApi;
