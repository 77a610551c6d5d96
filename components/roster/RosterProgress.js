import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectNowMs } from '../../store/deviceSlice';
import { spacing } from '../../theme/tokens';
import { describeDeadline } from '../../utils/rosterText';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Pill from '../status/Pill';
import ProgressBar from '../status/ProgressBar';

/** How many of the people expected today have measured, and the countdown to the deadline. */
const RosterProgress = ({ roster }) => {
  const nowMs = useSelector(selectNowMs);
  const { measuredCount, unmeasuredCount, feverCount, absentCount } = roster.counts;
  const expectedCount = measuredCount + unmeasuredCount;

  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <AppText weight="medium">
          {joinDetails(
            `${measuredCount} of ${expectedCount} measured`,
            unmeasuredCount === 0 && absentCount > 0 && `${absentCount} away`,
          )}
        </AppText>
        {unmeasuredCount > 0 && <Pill icon="time-outline" {...describeDeadline(roster, nowMs)} />}
      </View>
      <ProgressBar value={measuredCount} dangerValue={feverCount} total={expectedCount} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

export default RosterProgress;
