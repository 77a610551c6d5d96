import { StyleSheet, View } from 'react-native';

import { METHOD_LABELS } from '../../data/labels';
import { useMe } from '../../hooks/useMe';
import { radius, spacing } from '../../theme/tokens';
import { getLocalTime } from '../../utils/dates';
import { formatValueAndTime } from '../../utils/dayStatusText';
import { formatProxyLabel, formatSymptomSummary } from '../../utils/readingDetails';
import { formatTemperature, LOW_TEMPERATURE_C } from '../../utils/temperature';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import FeverPill from '../status/FeverPill';
import Pill from '../status/Pill';
import RecordSyncPill from '../status/RecordSyncPill';

const renderFlag = ({ isFever, valueC }, hasEarlierFever) => {
  if (isFever) return <FeverPill />;
  if (valueC < LOW_TEMPERATURE_C) return <Pill tone="warning" icon="warning" label="Low" />;
  const label = hasEarlierFever ? 'No fever now' : 'No fever';
  return <Pill tone="success" icon="checkmark-circle" label={label} />;
};

/** Home's first card on a day with a reading. A later normal reading does not hide a fever. */
const LatestReadingCard = ({ status, onOpenReading, onRecord }) => {
  const { person, organisation } = useMe();
  const { timezone } = organisation;
  const { latestReading: reading, highestFeverReading } = status;
  const earlierFever = highestFeverReading?.valueC > reading.valueC ? highestFeverReading : null;
  const time = getLocalTime(reading.measuredAt, timezone);
  const details = joinDetails(
    METHOD_LABELS[reading.method],
    formatSymptomSummary(reading.symptoms),
    formatProxyLabel(reading, person.id),
  );

  return (
    <Card style={styles.card}>
      <View style={[styles.line, styles.heading]}>
        <AppText variant="small" tone="secondary">
          {`Measured today, ${time}`}
        </AppText>
        <RecordSyncPill record={reading} />
      </View>
      <Tappable
        aria-label={`Latest reading: ${formatTemperature(reading.valueC)}${reading.isFever ? ', fever' : ''}`}
        onPress={() => onOpenReading(reading)}
        style={styles.valueRow}
      >
        <View style={[styles.line, styles.flexible]}>
          <AppText variant="display" tone={reading.isFever ? 'danger' : 'default'} isTabular>
            {reading.valueC.toFixed(1)}
            <AppText variant="title" weight="medium" tone="secondary">
              {' °C'}
            </AppText>
          </AppText>
          {renderFlag(reading, Boolean(earlierFever))}
        </View>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Tappable>
      <AppText variant="small" tone="secondary">
        {details}
      </AppText>
      {earlierFever && (
        <View style={[styles.line, styles.earlierFever]}>
          <FeverPill label="Fever earlier" />
          <AppText variant="small" tone="danger" weight="medium">
            {formatValueAndTime(earlierFever, timezone)}
          </AppText>
        </View>
      )}
      <Button
        variant="tonal"
        icon="thermometer-outline"
        label="Record temperature"
        onPress={onRecord}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, gap: spacing.xs, borderRadius: radius.hero },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  heading: { justifyContent: 'space-between', minHeight: 22, columnGap: spacing.xs },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  earlierFever: { marginTop: spacing.xs },
  flexible: { flex: 1 },
  button: { marginTop: spacing.md },
});

export default LatestReadingCard;
