import { StyleSheet } from 'react-native';

import { radius } from '../../theme/tokens';
import IconTile from './IconTile';

const IconDisc = ({ size = 80, style, ...tileProps }) => (
  <IconTile {...tileProps} size={size} style={[styles.disc, style]} />
);

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round },
});

export default IconDisc;
