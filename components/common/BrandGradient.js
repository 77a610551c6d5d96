import { LinearGradient } from 'expo-linear-gradient';

import useAppTheme from '../../theme/useAppTheme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

const BrandGradient = (viewProps) => {
  const { colors } = useAppTheme();

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
};

export default BrandGradient;
