import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'primary', size = 40, style }) => {
  const { tones } = useAppTheme();

  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }, style]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});

export default IconTile;
