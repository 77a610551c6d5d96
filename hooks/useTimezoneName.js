import { useSelector } from 'react-redux';

import { selectNowMs } from '../store/deviceSlice';
import { getLocalDate, getLocalTime } from '../utils/dates';
import { useDeviceServices } from './useDeviceServices';
import { useMe } from './useMe';

const getWallClock = (nowMs, timezone) =>
  `${getLocalDate(nowMs, timezone)} ${getLocalTime(nowMs, timezone)}`;

/** Names the organisation's timezone ("New York time"), or is null when the phone's clock agrees. */
export const useTimezoneName = () => {
  const { timezone } = useMe().organisation;
  const phoneTimezone = useDeviceServices().getTimezone();
  const nowMs = useSelector(selectNowMs);

  if (timezone === phoneTimezone) return null;
  if (getWallClock(nowMs, timezone) === getWallClock(nowMs, phoneTimezone)) return null;
  return `${timezone.split('/').at(-1).replaceAll('_', ' ')} time`;
};
