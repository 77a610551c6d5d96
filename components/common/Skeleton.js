import { View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';

const Skeleton = ({ height = 14, width = '100%', borderRadius = radius.card, style }) => {
  const { colors } = useAppTheme();

  return <View style={[{ height, width, borderRadius, backgroundColor: colors.fill }, style]} />;
};

export default Skeleton;
