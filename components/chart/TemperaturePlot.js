import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import useAppTheme from '../../theme/useAppTheme';
import {
  createScale,
  filterMeasuredDays,
  findNearestMeasuredDay,
  getAxis,
  LAST_DAY_INDEX,
} from '../../utils/temperatureChart';
import PlotBackground from './PlotBackground';
import PlotLabels from './PlotLabels';

export const PLOT_HEIGHT = 164;
export const PLOT_PADDING = { top: 10, right: 10, bottom: 10, left: 36 };

const MARK_RADIUS = { normal: 2.5, fever: 5, selection: 9 };

/** Draws `days` as a line with a gap at each unmeasured day. A tap selects the nearest mark. */
const TemperaturePlot = ({ days, feverThresholdC, selectedDay, onSelectDay, label }) => {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const axis = getAxis(days);
  const dimensions = { width, height: PLOT_HEIGHT, padding: PLOT_PADDING };
  const scale = createScale({ ...dimensions, axis });

  const seriesProps = {
    ...dimensions,
    standalone: false,
    groupComponent: <G />,
    domain: { x: [0, LAST_DAY_INDEX], y: [axis.minC, axis.maxC] },
    x: 'index',
    y: 'valueC',
  };
  const getMarkColor = ({ hasFever }) => (hasFever ? colors.dangerSolid : colors.primary);

  const handleRelease = ({ nativeEvent }) =>
    onSelectDay(findNearestMeasuredDay(days, scale.getDayIndex(nativeEvent.locationX)));

  const renderSelection = () => {
    const x = scale.getX(selectedDay.index);
    const color = getMarkColor(selectedDay);
    return (
      <G>
        <Line x1={x} x2={x} y1={0} y2={scale.getY(axis.minC)} stroke={color} strokeOpacity={0.5} />
        <Circle
          cx={x}
          cy={scale.getY(selectedDay.valueC)}
          r={MARK_RADIUS.selection}
          fill={color}
          fillOpacity={0.25}
        />
      </G>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={styles.plot}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={PLOT_HEIGHT}>
            <PlotBackground axis={axis} feverThresholdC={feverThresholdC} scale={scale} />
            {selectedDay && renderSelection()}
            <VictoryLine
              {...seriesProps}
              data={days}
              style={{ data: { stroke: colors.primary, strokeWidth: 2, strokeLinejoin: 'round' } }}
            />
            <VictoryScatter
              {...seriesProps}
              data={filterMeasuredDays(days)}
              size={({ datum }) => (datum.hasFever ? MARK_RADIUS.fever : MARK_RADIUS.normal)}
              style={{
                data: {
                  fill: ({ datum }) => getMarkColor(datum),
                  stroke: colors.surface,
                  strokeWidth: ({ datum }) => (datum.hasFever ? 1.5 : 0),
                },
              }}
            />
          </Svg>
          <PlotLabels ticks={axis.ticks} feverThresholdC={feverThresholdC} scale={scale} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  // Touches must land on the plot itself, so that locationX is relative to it.
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

export default TemperaturePlot;
