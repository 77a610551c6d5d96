import { useTimezoneName } from '../../hooks/useTimezoneName';
import AppText from '../common/AppText';

/** Names the organisation's timezone above a list of times, when the phone's differs. */
const TimezoneNote = () => {
  const timezoneName = useTimezoneName();
  if (!timezoneName) return null;

  return (
    <AppText variant="small" tone="secondary">
      Times are in {timezoneName}.
    </AppText>
  );
};

export default TimezoneNote;
