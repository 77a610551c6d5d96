import { useNavigation } from '@react-navigation/native';

import { isAwaitingReading } from '../../utils/roster';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Banner from '../status/Banner';
import StatusTiles from '../status/StatusTiles';
import RemindButton from './RemindButton';
import RosterProgress from './RosterProgress';

// An outdated roster knows only the readings entered on this phone, so a zero would mislead.
const getKnownCounts = ({ isOutdated, counts }) =>
  isOutdated
    ? { measuredCount: counts.measuredCount || null, feverCount: counts.feverCount || null }
    : counts;

/** The progress, filter tabs and actions above a roster's rows. */
const RosterOverview = ({ roster, filter, onFilterChange }) => {
  const navigation = useNavigation();
  const { groupId, people, counts, isMeasurementDay, isOutdated } = roster;
  const hasActions = filter === 'unmeasured' && people.some(isAwaitingReading);

  return (
    <>
      {!isMeasurementDay && (
        <Banner
          icon="calendar-outline"
          title="No check today"
          message="Nobody is due. Readings still count."
        />
      )}
      {isMeasurementDay && isOutdated && (
        <Banner
          icon="help-circle"
          title="Today’s statuses aren’t known yet"
          message="You can still take the roll call."
        />
      )}
      {isMeasurementDay && !isOutdated && <RosterProgress roster={roster} />}
      <StatusTiles counts={getKnownCounts(roster)} selectedKey={filter} onSelect={onFilterChange} />
      {hasActions && (
        <ButtonRow>
          {counts.unmeasuredCount > 0 && <RemindButton groupId={groupId} />}
          <Button
            isSmall
            variant={isMeasurementDay ? 'primary' : 'tonal'}
            icon="keypad"
            label="Start roll call"
            onPress={() => navigation.navigate('BatchEntry', { groupId })}
          />
        </ButtonRow>
      )}
    </>
  );
};

export default RosterOverview;
