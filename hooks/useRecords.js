import { useCallback, useMemo } from 'react';

import { useGetDailyTotalsQuery, useGetRecordsInfiniteQuery } from '../store/endpoints/recordsApi';
import { applyLocalWrites, omitRejectedWrites } from '../utils/outboxOverlay';
import { groupReadingsByDate } from '../utils/readingSections';
import { getChartRange, getListRange } from '../utils/recordsPeriod';
import { formatCount, joinDetails } from '../utils/text';
import { useLocalWrites } from './useLocalWrites';
import { usePagedItems } from './usePagedItems';
import { useToday } from './useToday';

/** Fetches the readings and daily totals that match the Records filters. */
export const useRecords = ({ period, group, isFever, isProxy, deleted, search }) => {
  const today = useToday();
  const listRange = getListRange(period, today);
  const chartRange = getChartRange(period, today);
  // A flag that is off is omitted, because false would exclude the readings that have it.
  const params = {
    groupId: group?.id,
    isFever: isFever || undefined,
    isProxy: isProxy || undefined,
    deleted: deleted || undefined,
    search,
  };

  const query = useGetRecordsInfiniteQuery({ ...params, ...listRange });
  const totalsQuery = useGetDailyTotalsQuery({ ...params, ...chartRange });
  const storedReadings = usePagedItems(query.currentData);
  const writes = useLocalWrites('reading', query.currentData);

  const totals = totalsQuery.currentData?.items;
  const totalsByDate = useMemo(
    () => totals && new Map(totals.map((total) => [total.localDate, total])),
    [totals],
  );

  const sections = useMemo(() => {
    // Only the server knows whether a new reading matches, so only listed readings are overlaid.
    const listedIds = new Set(
      storedReadings.filter((reading) => !reading.deleted).map(({ id }) => id),
    );
    const listedWrites = omitRejectedWrites(writes).filter(({ record }) =>
      listedIds.has(record.id),
    );
    return groupReadingsByDate(applyLocalWrites(storedReadings, listedWrites), today).map(
      (section) => {
        const total = totalsByDate?.get(section.key);
        const count = total && formatCount(total.readingCount, 'reading');
        return { ...section, title: joinDetails(section.title, count) };
      },
    );
  }, [storedReadings, writes, totalsByDate, today]);

  const { refetch: refetchReadings } = query;
  const { refetch: refetchTotals } = totalsQuery;
  const refetch = useCallback(
    () => Promise.all([refetchReadings(), refetchTotals()]),
    [refetchReadings, refetchTotals],
  );

  return {
    query: { ...query, refetch },
    sections,
    listRange,
    chartRange,
    totalsByDate,
    hasTotalsFailed: totalsQuery.isError && !totals,
  };
};
