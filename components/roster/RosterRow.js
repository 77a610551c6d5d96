import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { selectNowMs } from '../../store/deviceSlice';
import { getSubject, isAwaitingReading } from '../../utils/roster';
import {
  describeStatus,
  formatDistinctName,
  formatReferenceNumber,
  getDisplayedReading,
} from '../../utils/rosterText';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import TemperatureValue from '../readings/TemperatureValue';
import RosterRowPills from './RosterRowPills';

/**
 * One person's status for a day. It opens their details, and offers proxy entry unless
 * `isPastDate`. With `onEditAbsence`, an absent person's row offers to change the absence.
 */
const RosterRow = ({ person, isGroupShown, isPastDate, onEditAbsence }) => {
  const navigation = useNavigation();
  const { person: viewer, organisation } = useMe();
  const today = useToday();
  const isOverdue = useSelector((state) => selectNowMs(state) >= Date.parse(person.deadlineAt));

  const subject = getSubject(person);
  const reading = getDisplayedReading(person);
  const { alert, details } = describeStatus(person, {
    timezone: organisation.timezone,
    viewerId: viewer.id,
    today,
    isOverdue,
    isPastDate,
  });
  const subtitle = joinDetails(isGroupShown && person.groupName, details);

  const handleFillIn = () =>
    navigation.navigate('RecordTemperature', person.id === viewer.id ? {} : { subject });

  const renderButton = (label, accessibleLabel, onPress) => (
    <Button
      isSmall
      variant="tonal"
      label={label}
      aria-label={`${accessibleLabel} for ${formatDistinctName(person)}`}
      onPress={onPress}
    />
  );

  const renderAction = () => {
    if (isPastDate) return null;
    if (isAwaitingReading(person)) return renderButton('Fill in', 'Fill in', handleFillIn);
    if (reading || !onEditAbsence) return null;
    return renderButton('Change', 'Change days away', () => onEditAbsence(person));
  };

  return (
    <ListRow
      title={person.name}
      titleAccessory={
        person.hasNamesake && (
          <AppText variant="label" tone="secondary">
            {formatReferenceNumber(person)}
          </AppText>
        )
      }
      subtitle={
        <AppText variant="small" tone="secondary">
          {alert && <AppText tone="danger">{alert}</AppText>}
          {alert && subtitle ? ` · ${subtitle}` : subtitle}
        </AppText>
      }
      leading={<Avatar name={person.name} />}
      trailing={reading && <TemperatureValue valueC={reading.valueC} isFever={person.hasFever} />}
      action={renderAction()}
      onPress={() => navigation.navigate('MemberDetail', { person: subject })}
    >
      <RosterRowPills person={person} />
    </ListRow>
  );
};

export default memo(RosterRow);
