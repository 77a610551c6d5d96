import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { getExpectedCount } from '../../utils/dailySummary';
import { formatNumber } from '../../utils/text';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import FeverPill from '../status/FeverPill';
import Pill from '../status/Pill';
import ProgressBar from '../status/ProgressBar';

const GroupSummaryRow = ({ row }) => {
  const navigation = useNavigation();
  const { groupId, name, counts, overdueCount, isMeasurementDay } = row;

  const handlePress = () => {
    if (groupId) navigation.navigate('Roster', { groupId, groupName: name });
    else navigation.navigate('OrganisationRoster', { groupId: 'none', groupName: name });
  };

  if (!counts) {
    return <ListRow title={name} subtitle="Status unknown" hasChevron onPress={handlePress} />;
  }

  const { measuredCount, feverCount } = counts;
  const expectedCount = getExpectedCount(counts);
  const spokenParts = [
    name,
    `${measuredCount} of ${expectedCount} measured`,
    feverCount > 0 && `${feverCount} with a fever`,
    overdueCount > 0 && `${overdueCount} overdue`,
    !isMeasurementDay && 'no check today',
  ];

  return (
    <ListRow aria-label={spokenParts.filter(Boolean).join(', ')} hasChevron onPress={handlePress}>
      <View style={styles.line}>
        <View style={styles.title}>
          <AppText weight="medium" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {feverCount > 0 && <FeverPill label={formatNumber(feverCount)} />}
          {overdueCount > 0 && (
            <Pill tone="danger" label={`${formatNumber(overdueCount)} overdue`} />
          )}
          {!isMeasurementDay && <Pill label="No check today" />}
        </View>
        <AppText variant="small" tone="secondary" isTabular>
          {formatNumber(measuredCount)}/{formatNumber(expectedCount)}
        </AppText>
      </View>
      <ProgressBar value={measuredCount} total={expectedCount} />
    </ListRow>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 6 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
});

export default GroupSummaryRow;
