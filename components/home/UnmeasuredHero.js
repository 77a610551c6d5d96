import { StyleSheet } from 'react-native';

import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { formatLongDate } from '../../utils/dateFormat';
import { formatDeadline, formatPreviousReading, getStatusTitle } from '../../utils/dayStatusText';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import HeroCard from '../common/HeroCard';
import Pill from '../status/Pill';

const DEFAULT_DETAILS = {
  unmeasured: 'It only takes a few seconds.',
  absent: 'No reading is needed while you’re away.',
  notRequired: 'You can still record a reading.',
  unknown: 'Your status hasn’t loaded yet.',
};

/** Home's first card on a day without a reading. */
const UnmeasuredHero = ({ status, onRecord }) => {
  const { timezone } = useMe().organisation;
  const today = useToday();
  const { measurementStatus, isOverdue, previousReading } = status;
  const deadline = formatDeadline(status, timezone);
  const details = joinDetails(
    !isOverdue && deadline,
    previousReading && formatPreviousReading(previousReading, today),
  );

  return (
    <HeroCard>
      <AppText variant="small" tone="onHero">
        {formatLongDate(today, today)}
      </AppText>
      <AppText role="heading" variant="title" tone="onHero">
        {getStatusTitle(status, today)}
      </AppText>
      {isOverdue && <Pill tone="danger" icon="time" label={deadline} style={styles.pill} />}
      <AppText variant="small" tone="onHero">
        {details || DEFAULT_DETAILS[measurementStatus]}
      </AppText>
      <Button
        variant="onHero"
        icon="thermometer-outline"
        label="Record temperature"
        onPress={onRecord}
        style={styles.button}
      />
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', marginVertical: 2 },
  button: { marginTop: spacing.md },
});

export default UnmeasuredHero;
