import { api } from '../api';

export const peopleApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['getPerson']} */
    getPerson: builder.query({
      query: (id) => ({ url: `/people/${id}` }),
      providesTags: ['People'],
    }),
  }),
});

export const { useGetPersonQuery } = peopleApi;
