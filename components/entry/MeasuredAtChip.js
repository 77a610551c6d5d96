import { useSelector } from 'react-redux';

import { useMe } from '../../hooks/useMe';
import { useTimezoneName } from '../../hooks/useTimezoneName';
import { useToday } from '../../hooks/useToday';
import { selectNowMs } from '../../store/deviceSlice';
import { formatRelativeDate } from '../../utils/dateFormat';
import { splitInstant } from '../../utils/readingForm';
import Chip from '../common/Chip';

const MeasuredAtChip = ({ value, hasIcon, onPress }) => {
  const { timezone } = useMe().organisation;
  const timezoneName = useTimezoneName();
  const today = useToday();
  const nowMs = useSelector(selectNowMs);
  const { date, time } = splitInstant(value ?? nowMs, timezone);
  const day = value ? formatRelativeDate(date, today) : 'Now';
  const label = [`${day},`, time, timezoneName].filter(Boolean).join(' ');

  return (
    <Chip
      icon={hasIcon && 'time-outline'}
      label={label}
      aria-label={`Time measured: ${label}`}
      isSelected={Boolean(value)}
      onPress={onPress}
    />
  );
};

export default MeasuredAtChip;
