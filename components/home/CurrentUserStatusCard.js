import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useDayStatus } from '../../hooks/useDayStatus';
import { useMe } from '../../hooks/useMe';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { formatDeadline, formatValueAndTime, getStatusTitle } from '../../utils/dayStatusText';
import { formatTemperature } from '../../utils/temperature';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import FeverPill from '../status/FeverPill';
import RecordSyncPill from '../status/RecordSyncPill';
import FeverAdviceCard from './FeverAdviceCard';
import RemindedBanner from './RemindedBanner';

const getSummary = (status, today, timezone) => {
  if (status.latestReading) return formatValueAndTime(status.latestReading, timezone);
  return status.isOverdue ? formatDeadline(status, timezone) : getStatusTitle(status, today);
};

/** An administrator's own status. A chief administrator has no tabs for the linked screens. */
const CurrentUserStatusCard = () => {
  const navigation = useNavigation();
  const { person, organisation } = useMe();
  const today = useToday();
  const { status, query } = useDayStatus();
  useRefreshWhileVisible(query.refetch, { shouldPoll: true });
  const { latestReading, highestFeverReading, remindedAt, isOverdue } = status;
  const isAlert = status.hasFever || isOverdue;

  const renderLink = (route, icon, label) => (
    <Button
      isSmall
      variant="text"
      icon={icon}
      label={label}
      onPress={() => navigation.navigate(route)}
      style={styles.link}
    />
  );

  return (
    <View style={styles.cards}>
      {remindedAt && <RemindedBanner remindedAt={remindedAt} />}
      <RowGroup>
        <ListRow
          leading={<Icon name="thermometer-outline" tone={isAlert ? 'danger' : 'primary'} />}
          title={
            <AppText variant="small" tone={isOverdue ? 'danger' : 'default'} style={styles.title}>
              <AppText weight="bold">You</AppText>
              {` · ${getSummary(status, today, organisation.timezone)}`}
            </AppText>
          }
          titleAccessory={
            latestReading && (
              <>
                {latestReading.isFever && <FeverPill />}
                {highestFeverReading && !latestReading.isFever && (
                  <FeverPill label={`Earlier ${formatTemperature(highestFeverReading.valueC)}`} />
                )}
                <RecordSyncPill record={latestReading} />
              </>
            )
          }
          action={
            <Button
              isSmall
              variant="tonal"
              label="Record"
              aria-label="Record your temperature"
              onPress={() => navigation.navigate('RecordTemperature')}
            />
          }
        />
        {person.role === 'chiefAdmin' && (
          <View style={styles.links}>
            {renderLink('History', 'stats-chart-outline', 'My history')}
            {renderLink('Itineraries', 'airplane-outline', 'My itineraries')}
          </View>
        )}
      </RowGroup>
      {highestFeverReading && (
        <FeverAdviceCard feverThresholdC={highestFeverReading.feverThresholdC} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  title: { flexShrink: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  link: { flexGrow: 1 },
});

export default CurrentUserStatusCard;
