import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useMe } from '../../hooks/useMe';
import { selectIsOnline } from '../../store/deviceSlice';
import { spacing } from '../../theme/tokens';
import { describeProgress, describeUncounted, getExpectedCount } from '../../utils/dailySummary';
import AppText from '../common/AppText';
import HeroCard from '../common/HeroCard';
import ProgressRing from '../status/ProgressRing';

/** Today's progress. Without `summary`, today's figures could not be fetched. */
const SummaryHero = ({ summary }) => {
  const { organisation } = useMe();
  const failureHint = useSelector(selectIsOnline)
    ? 'They didn’t load. Pull down to try again.'
    : 'They will appear when you reconnect.';
  const details = summary ? describeUncounted(summary) : failureHint;

  return (
    <HeroCard>
      <View style={styles.row}>
        {summary && (
          <ProgressRing
            label="Measured today"
            value={summary.counts.measuredCount}
            total={getExpectedCount(summary.counts)}
          />
        )}
        <View style={styles.text}>
          <AppText variant="small" tone="onHero" numberOfLines={2}>
            {organisation.name} · today
          </AppText>
          <AppText variant="heading" tone="onHero" style={styles.progress}>
            {summary ? describeProgress(summary) : 'No figures for today yet'}
          </AppText>
          {Boolean(details) && (
            <AppText variant="small" tone="onHero">
              {details}
            </AppText>
          )}
        </View>
      </View>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginVertical: -spacing.xs },
  text: { flex: 1 },
  progress: { marginVertical: 2 },
});

export default SummaryHero;
