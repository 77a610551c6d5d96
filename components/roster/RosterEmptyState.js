import { useNavigation } from '@react-navigation/native';

import { useMe } from '../../hooks/useMe';
import { formatCount, formatPeopleCount } from '../../utils/text';
import EmptyState from '../common/EmptyState';

const getCompletionProps = ({ measuredCount, feverCount, absentCount }, onFilterChange) => {
  if (measuredCount === 0) {
    return { icon: 'home-outline', title: 'Everyone is away', message: 'Nobody is due today.' };
  }
  const hasFever = feverCount > 0;
  return {
    icon: 'checkmark',
    tone: 'success',
    title: absentCount > 0 ? 'Everyone here has measured' : 'Everyone has measured',
    message: hasFever
      ? `${formatCount(feverCount, 'person has', 'people have')} a fever today.`
      : `${formatPeopleCount(measuredCount)} measured, and no fevers.`,
    actionLabel: hasFever ? 'See who has a fever' : 'See the readings',
    onAction: () => onFilterChange(hasFever ? 'fever' : 'measured'),
  };
};

const getFilterProps = ({ counts, isOutdated }, filter, onFilterChange) => {
  if (filter === 'unmeasured') return getCompletionProps(counts, onFilterChange);
  if (isOutdated) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: 'Not known yet',
      message: 'Today’s readings appear once this phone reconnects.',
    };
  }
  if (filter === 'fever') {
    return {
      icon: 'shield-checkmark-outline',
      tone: 'success',
      title: 'No fevers today',
      message: 'Anyone who records a fever appears here.',
    };
  }
  return {
    icon: 'thermometer-outline',
    title: 'No readings yet today',
    message: 'They appear here as people record them, or as you fill them in.',
  };
};

/** Explains why a roster, or its tab `filter`, lists nobody to act on. */
const RosterEmptyState = ({ roster, filter, onFilterChange }) => {
  const navigation = useNavigation();
  const isChiefAdmin = useMe().person.role === 'chiefAdmin';

  if (roster.people.length > 0) {
    return <EmptyState isCompact {...getFilterProps(roster, filter, onFilterChange)} />;
  }

  return (
    <EmptyState
      isCompact
      icon="people-outline"
      title={`Nobody in ${roster.groupName} yet`}
      message={
        isChiefAdmin
          ? 'People appear here once you add them or they accept their invitation.'
          : 'People appear here once your chief administrator adds them or they accept their invitation.'
      }
      actionLabel={isChiefAdmin ? 'Add people' : undefined}
      onAction={() => navigation.popTo('Tabs', { screen: 'People' })}
    />
  );
};

export default RosterEmptyState;
