import { StyleSheet, View } from 'react-native';

import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { formatDayHeading, formatRelativeDate } from '../../utils/dateFormat';
import { listDates } from '../../utils/dates';
import { formatPeopleCount } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import FeverBar, { MAX_BAR_HEIGHT } from './FeverBar';

const CHART_HEIGHT = MAX_BAR_HEIGHT + 50;
const DENSE_CHART_HEIGHT = MAX_BAR_HEIGHT + 22;
const MAX_LABELLED_BAR_COUNT = 16;
// Keeps a single fever from filling the whole height.
const MIN_AXIS_COUNT = 2;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** People with a fever on each day of `range`. `totalsByDate` is undefined while loading. */
const FeverChartCard = ({ range, totalsByDate, caption, selectedDate, onSelectDate }) => {
  const today = useToday();
  const dates = listDates(range.from, range.to);
  const getCount = (date) => totalsByDate?.get(date)?.feverPersonCount ?? 0;
  const maxCount = Math.max(MIN_AXIS_COUNT, ...dates.map(getCount));
  const hasFever = dates.some((date) => getCount(date) > 0);
  const highlightedDate = selectedDate ?? range.to;
  const highlightedIndex = dates.indexOf(highlightedDate);
  const isDense = dates.length > MAX_LABELLED_BAR_COUNT;
  const height = isDense ? DENSE_CHART_HEIGHT : CHART_HEIGHT;

  const handleAdjust = ({ nativeEvent }) => {
    const date = dates[highlightedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (date) onSelectDate(date);
  };

  const renderCaption = (text) => (
    <AppText variant="small" tone="secondary">
      {text}
    </AppText>
  );

  return (
    <Card>
      <View style={styles.line}>
        <AppText role="heading" weight="medium">
          People with a fever
        </AppText>
        {renderCaption(caption)}
      </View>
      {totalsByDate ? (
        <View
          accessible
          role="slider"
          aria-label="People with a fever by day"
          aria-valuemin={0}
          aria-valuemax={dates.length - 1}
          aria-valuenow={highlightedIndex}
          aria-valuetext={`${formatDayHeading(highlightedDate, today)}: ${formatPeopleCount(getCount(highlightedDate))}`}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAdjust}
        >
          {!hasFever && (
            <AppText
              variant="small"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.emptyLabel}
            >
              No fevers on these days
            </AppText>
          )}
          <View aria-hidden style={[styles.bars, { height }]}>
            {dates.map((date) => (
              <FeverBar
                key={date}
                date={date}
                count={getCount(date)}
                maxCount={maxCount}
                isHighlighted={date === highlightedDate}
                isSelected={date === selectedDate}
                isDense={isDense}
                onPress={() => onSelectDate(date)}
              />
            ))}
          </View>
        </View>
      ) : (
        <Skeleton height={height} />
      )}
      {isDense && (
        <View style={styles.line}>
          {renderCaption(formatRelativeDate(range.from, today))}
          {renderCaption(formatRelativeDate(range.to, today))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  emptyLabel: { position: 'absolute', top: spacing.xl, left: 0, right: 0 },
  bars: { flexDirection: 'row', marginHorizontal: -3 },
});

export default FeverChartCard;
