import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { formatDegrees } from '../../utils/temperature';
import AppText from '../common/AppText';

const Statistic = ({ value, label, isFever }) => (
  <View accessible style={styles.statistic}>
    <AppText variant="heading" isTabular tone={isFever ? 'danger' : 'default'}>
      {value}
    </AppText>
    <AppText variant="caption" tone="secondary" align="center">
      {label}
    </AppText>
  </View>
);

const ChartStatistics = ({ statistics: { averageC, highestDay, feverDayCount } }) => {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Statistic label="Average" value={formatDegrees(averageC)} />
      <Statistic
        label="Highest"
        value={formatDegrees(highestDay.valueC)}
        isFever={highestDay.hasFever}
      />
      <Statistic label={feverDayCount === 1 ? 'Fever day' : 'Fever days'} value={feverDayCount} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1 },
  statistic: { flex: 1, alignItems: 'center' },
});

export default ChartStatistics;
