import { G, Line, Rect } from 'react-native-svg';

import useAppTheme from '../../theme/useAppTheme';
import { LAST_DAY_INDEX } from '../../utils/temperatureChart';

// The grid extends this far beyond the first and last marks.
const OVERHANG = 6;

/** The grid, the shaded fever range and its threshold line. */
const PlotBackground = ({ axis, feverThresholdC, scale }) => {
  const { colors } = useAppTheme();
  const left = scale.getX(0) - OVERHANG;
  const right = scale.getX(LAST_DAY_INDEX) + OVERHANG;
  const top = scale.getY(axis.maxC);
  const thresholdY = scale.getY(feverThresholdC);
  const getLineProps = (y) => ({ x1: left, x2: right, y1: y, y2: y });

  return (
    <G>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={thresholdY - top}
        fill={colors.dangerSolid}
        fillOpacity={0.09}
      />
      {axis.ticks.map((tick) => (
        <Line
          key={tick}
          {...getLineProps(scale.getY(tick))}
          stroke={colors.border}
          strokeOpacity={tick > feverThresholdC ? 0.5 : 1}
        />
      ))}
      <Line {...getLineProps(thresholdY)} stroke={colors.danger} strokeDasharray="4 4" />
    </G>
  );
};

export default PlotBackground;
