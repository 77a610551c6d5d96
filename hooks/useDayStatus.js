import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectNowMs } from '../store/deviceSlice';
import { useGetMyStatusQuery } from '../store/endpoints/meApi';
import { getDayStatus } from '../utils/dayStatus';
import { useMe } from './useMe';
import { useMyReadings } from './usePersonReadings';
import { useToday } from './useToday';

/** Returns the signed-in person's `status` today, their `readings`, and the `query` behind them. */
export const useDayStatus = () => {
  const me = useMe();
  const today = useToday();
  const { query, countedReadings: readings } = useMyReadings();
  const { data: myStatus } = useGetMyStatusQuery(undefined, { refetchOnMountOrArgChange: false });
  const isLoaded = query.currentData !== undefined;

  const status = useMemo(
    () => getDayStatus({ me, today, readings, isLoaded, myStatus }),
    [me, today, readings, isLoaded, myStatus],
  );
  const isOverdue = useSelector(
    (state) => status.deadlineAt !== null && selectNowMs(state) >= Date.parse(status.deadlineAt),
  );

  return { status: { ...status, isOverdue }, readings, query };
};
