import { createTransform } from 'redux-persist';

// Android cannot read back a storage entry above about 2 MB.
export const MAX_CACHE_LENGTH = 800_000;

/** The endpoints that open offline, in the order in which they get the available space. */
const OFFLINE_ENDPOINT_NAMES = [
  'getMyStatus',
  'getMyReadings',
  'getRoster',
  'getDailySummary',
  'getMyItineraries',
  'getAnnouncementDrafts',
  'getAnnouncements',
];

const keepFirstPage = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

// A refetch that is in flight or has failed still holds the last good result.
const createFulfilledQuery = (query) => ({
  ...query,
  status: 'fulfilled',
  data: keepFirstPage(query.data),
  error: undefined,
});

export const pickOfflineQueries = (queries) => {
  const offlineQueries = {};
  let totalLength = 0;
  for (const endpointName of OFFLINE_ENDPOINT_NAMES) {
    for (const [cacheKey, query] of Object.entries(queries)) {
      if (query.endpointName !== endpointName || !query.data) continue;
      const fulfilledQuery = createFulfilledQuery(query);
      const length = JSON.stringify(fulfilledQuery).length;
      if (totalLength + length > MAX_CACHE_LENGTH) continue;
      offlineQueries[cacheKey] = fulfilledQuery;
      totalLength += length;
    }
  }
  return offlineQueries;
};

export const cacheTransform = createTransform(pickOfflineQueries, (queries) => queries, {
  whitelist: ['queries'],
});
