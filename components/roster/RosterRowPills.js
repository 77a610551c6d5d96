import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import { spacing } from '../../theme/tokens';
import Pill from '../status/Pill';
import SyncPill from '../status/SyncPill';

const RosterRowPills = ({ person }) => {
  const isOnline = useSelector(selectIsOnline);

  return (
    <View style={styles.pills}>
      {person.hasHighRiskItinerary && (
        <Pill tone="warning" icon="warning" label="High-risk trip" style={styles.pill} />
      )}
      <SyncPill status={person.syncStatus} isDelayed={isOnline} style={styles.pill} />
    </View>
  );
};

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  pill: { marginTop: spacing.xs },
});

export default RosterRowPills;
