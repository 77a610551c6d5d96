import { reportsApi, useGetRecentReportsQuery } from '../store/endpoints/reportsApi';

const POLLING_INTERVAL_MS = 1_500;

/** Returns the query of recent reports, which polls while one of them is queued. */
export const useRecentReports = () => {
  const { data } = reportsApi.endpoints.getRecentReports.useQueryState();
  const hasQueuedReport = data?.items.some(({ status }) => status === 'queued');
  return useGetRecentReportsQuery(undefined, {
    pollingInterval: hasQueuedReport ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
};
