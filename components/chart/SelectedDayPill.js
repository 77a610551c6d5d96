import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../utils/dateFormat';
import { formatTemperature } from '../../utils/temperature';
import { joinDetails } from '../../utils/text';
import useScreenReaderMessage from '../common/useScreenReaderMessage';
import FeverPill from '../status/FeverPill';
import Pill from '../status/Pill';

const SelectedDayPill = ({ day: { date, valueC, hasFever } }) => {
  const label = joinDetails(formatRelativeDate(date, useToday()), formatTemperature(valueC));
  const spokenLabel = hasFever ? `${label}, fever` : label;
  useScreenReaderMessage(spokenLabel);

  if (hasFever) return <FeverPill label={label} aria-label={spokenLabel} />;
  return <Pill tone="primary" label={label} />;
};

export default SelectedDayPill;
