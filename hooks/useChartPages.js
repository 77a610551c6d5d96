import { useEffect } from 'react';

import { coversChartRange } from '../utils/temperatureChart';
import { useToday } from './useToday';

/**
 * Fetches further pages of a readings `query` until they cover the chart's days.
 *
 * @returns {'loading' | 'complete' | 'partial' | 'unavailable'}
 */
export const useChartPages = ({ currentData, isFetching, isError, fetchNextPage }) => {
  const today = useToday();
  const isComplete = currentData !== undefined && coversChartRange(currentData.pages, today);
  const shouldFetch = currentData !== undefined && !isComplete && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, currentData, fetchNextPage]);

  if (isComplete) return 'complete';
  if (!isError) return 'loading';
  return currentData ? 'partial' : 'unavailable';
};
