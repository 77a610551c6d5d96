import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { parseDate } from '../../utils/dates';
import {
  CHART_DAY_COUNT,
  describeChart,
  filterMeasuredDays,
  getChartStatistics,
  LAST_DAY_INDEX,
  listChartDays,
} from '../../utils/temperatureChart';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import ChartStatistics from './ChartStatistics';
import SelectedDayPill from './SelectedDayPill';
import TemperaturePlot, { PLOT_HEIGHT, PLOT_PADDING } from './TemperaturePlot';

const LABELLED_DAY_INDEXES = [0, CHART_DAY_COUNT / 2, LAST_DAY_INDEX];
const SKELETON_HEIGHT = PLOT_HEIGHT + 86;

/** Each day's highest of `readings` for the last 30 days. `pageStatus` is from useChartPages. */
const TemperatureChartCard = ({ readings, pageStatus }) => {
  const today = useToday();
  const { feverThresholdC } = useMe().organisation;
  const [selectedDate, setSelectedDate] = useState(null);
  const days = useMemo(() => listChartDays(readings, today), [readings, today]);

  if (pageStatus === 'unavailable') return null;

  const statistics = getChartStatistics(days);
  const selectedDay = filterMeasuredDays(days).find(({ date }) => date === selectedDate);
  const handleSelectDay = ({ date }) => setSelectedDate(date === selectedDate ? null : date);

  const renderNote = (text) => (
    <AppText variant="small" tone="secondary">
      {text}
    </AppText>
  );

  const renderContent = () => {
    if (pageStatus === 'loading') return <Skeleton height={SKELETON_HEIGHT} />;
    if (!statistics) return renderNote('No readings in this time.');
    return (
      <>
        <TemperaturePlot
          days={days}
          feverThresholdC={feverThresholdC}
          selectedDay={selectedDay}
          onSelectDay={handleSelectDay}
          label={describeChart(statistics, feverThresholdC, today)}
        />
        <View aria-hidden style={styles.dates}>
          {LABELLED_DAY_INDEXES.map((index) => (
            <AppText key={index} variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
              {index === LAST_DAY_INDEX ? 'Today' : parseDate(days[index].date).format('D MMM')}
            </AppText>
          ))}
        </View>
        <ChartStatistics statistics={statistics} />
        {pageStatus === 'partial' && renderNote('Earlier days haven’t loaded and are left out.')}
      </>
    );
  };

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" weight="medium">
          Last {CHART_DAY_COUNT} days
        </AppText>
        {selectedDay ? (
          <SelectedDayPill day={selectedDay} />
        ) : (
          statistics && renderNote('Highest per day')
        )}
      </View>
      {renderContent()}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    paddingLeft: PLOT_PADDING.left - spacing.xs,
    paddingRight: spacing.xs,
  },
});

export default memo(TemperatureChartCard);
