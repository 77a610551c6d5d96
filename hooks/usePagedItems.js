import { useMemo } from 'react';

/** Flattens the loaded pages of an infinite query's data. */
export const usePagedItems = (data) =>
  useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
