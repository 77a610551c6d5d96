import { createApi } from '@reduxjs/toolkit/query/react';

import { createNetworkError, serializeError } from '../services/ApiError';

export const TAG_TYPES = [
  'Me',
  'MyStatus',
  'PersonReadings',
  'Reading',
  'Records',
  'Roster',
  'Summary',
  'People',
  'Groups',
  'Itineraries',
  'Announcements',
  'Reports',
];

/**
 * Query results gain `outboxSequence`, the number of writes acknowledged before the request
 * started. Writes acknowledged later may be missing from the result, so they stay overlaid on it.
 */
const baseQuery = async (config, { extra, getState, type }) => {
  const { device, outbox } = getState();
  try {
    if (type === 'mutation' && !device.isOnline) throw createNetworkError('The phone is offline');
    const body = await extra.apiClient.sendRequest(config);
    return { data: type === 'query' ? { ...body, outboxSequence: outbox.sequence } : body };
  } catch (error) {
    return { error: serializeError(error) };
  }
};

export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // Also refetches the results that were restored from storage at launch.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/**
 * Defines an infinite query over a cursor-paged list. `getParams` maps the query argument to the
 * query parameters; by default the argument is used as it is.
 */
export const definePagedQuery = (builder, { url, getParams = (params) => params, ...options }) =>
  builder.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...getParams(queryArg), cursor: pageParam },
    }),
    ...options,
  });

const MAX_PAGE_SIZE = 200;

/** Defines a query that follows the cursor to the end of a list and returns `{ items }`. */
export const defineFullListQuery = (builder, { url, getParams = (params) => params, ...options }) =>
  builder.query({
    async queryFn(queryArg, _queryApi, _extraOptions, sendQuery) {
      const pages = [];
      do {
        const cursor = pages.at(-1)?.nextCursor;
        const params = { ...getParams(queryArg), limit: MAX_PAGE_SIZE, cursor };
        const { data, error } = await sendQuery({ url, params });
        if (error) return { error };
        pages.push(data);
      } while (pages.at(-1).nextCursor);
      const items = pages.flatMap((page) => page.items);
      return { data: { items, outboxSequence: pages[0].outboxSequence } };
    },
    ...options,
  });
