import { StyleSheet, View } from 'react-native';

import { useReadingContext } from '../../hooks/useReadingContext';
import { useTimezoneName } from '../../hooks/useTimezoneName';
import { spacing } from '../../theme/tokens';
import { formatDayHeading } from '../../utils/dateFormat';
import { getLocalTime } from '../../utils/dates';
import { LOW_TEMPERATURE_C } from '../../utils/temperature';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FeverPill from '../status/FeverPill';
import Pill from '../status/Pill';
import RecordSyncPill from '../status/RecordSyncPill';

const renderAssessment = ({ isFever, valueC }) => {
  if (isFever) return <FeverPill />;
  if (valueC < LOW_TEMPERATURE_C)
    return <Pill tone="warning" icon="warning" label="Unusually low" />;
  return <Pill tone="success" icon="checkmark-circle" label="No fever" />;
};

/** The value of a reading, what it means and when it was measured. */
const ReadingSummaryCard = ({ reading }) => {
  const { today, timezone } = useReadingContext();
  const timezoneName = useTimezoneName();
  const { valueC, isFever, deleted, localDate, measuredAt } = reading;
  const valueTone = isFever ? 'danger' : 'default';

  return (
    <Card style={styles.card}>
      <AppText variant="display" isTabular tone={deleted ? 'secondary' : valueTone}>
        {valueC.toFixed(1)}
        <AppText variant="title" tone="secondary" weight="medium">
          {' °C'}
        </AppText>
      </AppText>
      <View style={styles.pills}>
        {renderAssessment(reading)}
        <RecordSyncPill record={reading} />
      </View>
      <AppText tone="secondary" align="center">
        {formatDayHeading(localDate, today)} at {getLocalTime(measuredAt, timezone)}
        {timezoneName && ` (${timezoneName})`}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.gutter },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});

export default ReadingSummaryCard;
