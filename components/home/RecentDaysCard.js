import { StyleSheet, View } from 'react-native';

import { useToday } from '../../hooks/useToday';
import { radius, spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import { formatDayHeading, formatWeekdayInitial } from '../../utils/dateFormat';
import { listRecentDays } from '../../utils/dayStatus';
import { formatTemperature } from '../../utils/temperature';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const describeDay = ({ date, highestReading, hasFever }, today) => {
  const value = highestReading ? formatTemperature(highestReading.valueC) : 'no reading';
  return `${formatDayHeading(date, today)}, ${value}${hasFever ? ', fever' : ''}`;
};

/** The highest reading of each of the last 7 days. */
const RecentDaysCard = ({ readings, onPress }) => {
  const { colors } = useAppTheme();
  const today = useToday();
  const days = listRecentDays(readings, today);

  const getDiscStyle = ({ date, highestReading, hasFever }) => {
    if (hasFever) return { backgroundColor: colors.dangerSolid };
    if (highestReading) return { backgroundColor: colors.successTint };
    return [styles.emptyDisc, { borderColor: date === today ? colors.primary : colors.border }];
  };

  return (
    <Card
      aria-label={`Last 7 days. ${days.map((day) => describeDay(day, today)).join('. ')}`}
      accessibilityHint="Opens your history"
      onPress={onPress}
      style={styles.card}
    >
      {days.map((day) => (
        <View key={day.date} style={styles.day}>
          <AppText variant="caption" tone="secondary" numberOfLines={1} allowFontScaling={false}>
            {day.date === today ? 'Today' : formatWeekdayInitial(day.date)}
          </AppText>
          <View style={[styles.disc, getDiscStyle(day)]}>
            {day.hasFever && <Icon name="flame" size={10} color={colors.onSolid} />}
            {day.highestReading && (
              <AppText
                variant="caption"
                weight="bold"
                isTabular
                allowFontScaling={false}
                color={day.hasFever ? colors.onSolid : colors.success}
                style={day.hasFever && styles.feverValue}
              >
                {day.highestReading.valueC.toFixed(1)}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  disc: {
    width: '100%',
    maxWidth: 40,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  emptyDisc: { borderWidth: 1.5, borderStyle: 'dashed' },
  feverValue: { marginTop: -2, marginBottom: spacing.xs },
});

export default RecentDaysCard;
